import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text, TextLink, Touchable } from 'src/components/common';
import { sizes, spacing, type Tone } from 'src/theme';
import { formatNumber, joinParts } from 'src/utils/text';

import { MemberSheet, type NamedMember } from './MemberSheet';

const VISIBLE_MEMBER_COUNT = 5;

export interface RankedMember extends NamedMember {
  active: boolean;
  /** Sets the length of the bar. */
  value: number;
  valueLabel: string;
  caption?: string;
}

interface MemberRankingProps {
  title: string;
  /** By descending `value`. */
  members: readonly RankedMember[];
  tone?: Tone;
  onMemberPress(memberId: string): void;
}

/** A horizontal bar for each leading member; a sheet lists all of them. */
export function MemberRanking({
  title,
  members,
  tone,
  onMemberPress,
}: MemberRankingProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxValue = members[0]?.value || 1;

  function renderBar({
    id,
    name,
    active,
    value,
    valueLabel,
    caption,
  }: RankedMember) {
    const details = joinParts(caption, !active && 'Inactive');
    return (
      <Touchable
        key={id}
        aria-label={joinParts(name, details, valueLabel)}
        feedback="highlight"
        style={styles.bar}
        onPress={() => {
          setIsSheetOpen(false);
          onMemberPress(id);
        }}
      >
        <View style={styles.labels}>
          <View style={styles.member}>
            <Text numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="tertiary">
              {details}
            </Text>
          </View>
          <Text variant="label" weight="semibold">
            {valueLabel}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar label={name} fraction={value / maxValue} tone={tone} />
        </View>
      </Touchable>
    );
  }

  const linkLabel = `See all ${formatNumber(members.length)}`;
  return (
    <View style={styles.ranking}>
      {members.slice(0, VISIBLE_MEMBER_COUNT).map(renderBar)}
      {members.length > VISIBLE_MEMBER_COUNT && (
        <TextLink
          label={linkLabel}
          accessibilityLabel={`${linkLabel}: ${title}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <MemberSheet
        title={title}
        members={members}
        renderMember={renderBar}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows reach the edges of the card, and so does their pressed state.
  ranking: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  bar: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  member: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});

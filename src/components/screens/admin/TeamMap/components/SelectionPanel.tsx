import { ScrollView, View } from 'react-native';

import { IconButton, Text, useBottomInset } from 'src/components/common';
import type { LocatedMember } from 'src/components/screens/admin/TeamMap/memberLocations';
import { createThemedStyles, radii, shadows, spacing } from 'src/theme';

import { LocatedMemberRow } from './LocatedMemberRow';
import { MemberDetails } from './MemberDetails';

interface SelectionPanelProps {
  /** One member shows their latest entry; several are offered as a choice. */
  members: readonly LocatedMember[];
  now: Date;
  onSelect(memberId: string): void;
  onClose(): void;
  onHeightChange(height: number): void;
}

/** Unlike a sheet, it leaves the map and the list behind it interactive. */
export function SelectionPanel({
  members,
  now,
  onSelect,
  onClose,
  onHeightChange,
}: SelectionPanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  const member = members.length === 1 ? members[0] : undefined;
  return (
    <View
      aria-live="polite"
      style={styles.panel}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="overline"
          color="tertiary"
          style={styles.title}
        >
          {member ? 'Last known location' : `${members.length} members here`}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          color="secondary"
          onPress={onClose}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ paddingBottom }}
      >
        {member ? (
          <MemberDetails member={member} now={now} />
        ) : (
          members.map(option => (
            <LocatedMemberRow
              key={option.id}
              member={option}
              now={now}
              onPress={() => onSelect(option.id)}
            />
          ))
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    zIndex: 1,
  },
  title: { flex: 1 },
}));

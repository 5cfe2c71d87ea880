import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from 'src/components/common/controls/Touchable';
import { Icon } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { sizes, spacing, type TextColor, useIsLargeText } from 'src/theme';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  /** Ends the subtitle's line, which leaves the full width to the title. */
  timestamp?: string;
  /** Content below the subtitle, such as badges. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the row: a caption string, or elements. */
  trailing?: ReactNode;
  /** A button or switch. It is a sibling of the row's button, not a child. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Defaults to the text of the row. */
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 1,
  timestamp,
  footer,
  leading,
  trailing,
  control,
  hasChevron = false,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const titleLineCount = useIsLargeText() ? 2 : 1;
  const contentStyle = [styles.content, !!control && styles.beforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <View style={styles.subtitleLine}>
            <Text
              variant="caption"
              color="tertiary"
              numberOfLines={subtitleLineCount}
              style={styles.texts}
            >
              {subtitle}
            </Text>
            {timestamp ? (
              <Text variant="caption" color="secondary">
                {timestamp}
              </Text>
            ) : null}
          </View>
        ) : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {trailing ? (
        <View style={styles.trailing}>
          {typeof trailing === 'string' ? (
            <Text variant="caption" color="tertiary" numberOfLines={1}>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-right" size="md" color="tertiary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          feedback="highlight"
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeControl: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  subtitleLine: { flexDirection: 'row', gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  trailing: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '50%' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
});

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { spacing, type TextColor } from 'src/theme';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
  valueColor?: TextColor;
}

/** A read-only value under its label. The value wraps and can be copied. */
export function DetailRow({ label, value, icon, valueColor }: DetailRowProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size="md" color="tertiary" />}
      <View style={styles.texts}>
        <Text variant="caption" color="tertiary">
          {label}
        </Text>
        <Text selectable variant="label" color={valueColor}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { sizes, spacing } from 'src/theme';

interface OptionRowProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
}

export function OptionRow({ label, icon, isSelected }: OptionRowProps) {
  const color = isSelected ? 'brand' : 'primary';
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size="md" color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon name="check" size="md" color="brand" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});

import { View } from 'react-native';

import { type Option, Text, Touchable } from 'src/components/common';
import { createThemedStyles, radii, sizes, spacing } from 'src/theme';

const ITEM_ROLES = { tablist: 'tab', radiogroup: 'radio' } as const;

interface SegmentedControlProps<Value> {
  role: keyof typeof ITEM_ROLES;
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  role,
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const stateProperty = role === 'tablist' ? 'aria-selected' : 'aria-checked';
  return (
    <View role={role} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={ITEM_ROLES[role]}
            aria-label={option.label}
            {...{ [stateProperty]: isSelected }}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'brand' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.card },
}));

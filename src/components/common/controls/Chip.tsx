import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { createThemedStyles, radii, sizes, spacing } from 'src/theme';

import type { IconAction } from './Button';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 240;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps extends IconAction {
  isSelected?: boolean;
  /** `menu` adds a chevron, for a chip that opens a sheet. */
  variant?: 'button' | 'radio' | 'menu';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  variant = 'button',
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'primary';
  const isRadio = variant === 'radio';
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {variant === 'menu' && (
          <Icon name="chevron-down" size="sm" color={color} />
        )}
      </View>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Renders one radio chip an option, for a `ChipRow` or a `ChipGroup`. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return options.map(option => (
    <Chip
      key={option.label}
      variant="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** Scrolls horizontally, through the gutter of its parent. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps {
  /** The accessible name of the group. */
  label: string;
  children: ReactNode;
}

/** Wraps radio chips onto as many lines as they need. */
export function ChipGroup({ label, children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));

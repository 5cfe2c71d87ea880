import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { sizes, useTheme } from 'src/theme';

import { Touchable } from './Touchable';

interface SwitchProps {
  /** The accessible name; it is not displayed. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The native switch is smaller than a touch target, so a wrapper is pressed. */
export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.indicator}>
        <PaperSwitch value={value} disabled={disabled} color={colors.brand} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { pointerEvents: 'none' },
});

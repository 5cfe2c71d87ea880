import { StyleSheet, View } from 'react-native';

import { useBottomInset } from 'src/components/common/layout/useBottomInset';
import { radii, shadows, sizes, spacing } from 'src/theme';

import { Button, type IconAction } from './Button';

/** Bottom padding that keeps scrolled content clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

export function FloatingButton({ icon = 'plus', ...action }: IconAction) {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.lg }]}>
      <Button {...action} icon={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.gutter,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});

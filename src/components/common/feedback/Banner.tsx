import { StyleSheet, View } from 'react-native';

import { type Action, TextLink } from 'src/components/common/controls/TextLink';
import { Icon, type IconName } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { radii, spacing, type Tone, useTheme } from 'src/theme';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  secondaryAction?: Action;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  secondaryAction,
}: BannerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={icon} size="sm" color={tone} />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        weight="medium"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextLink {...action} color={tone} />}
      {secondaryAction && <TextLink {...secondaryAction} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});

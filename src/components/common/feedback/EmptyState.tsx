import { StyleSheet, View } from 'react-native';

import { Button, type IconAction } from 'src/components/common/controls/Button';
import type { IconName } from 'src/components/common/display/Icon';
import { IconCircle } from 'src/components/common/display/IconCircle';
import { Text } from 'src/components/common/display/Text';
import { spacing, type Tone } from 'src/theme';

const MAX_MESSAGE_WIDTH = 300;
const MIN_ACTION_WIDTH = 168;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: IconAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  action: { minWidth: MIN_ACTION_WIDTH, marginTop: spacing.xl },
});

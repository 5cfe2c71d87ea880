import { StyleSheet } from 'react-native';

import { Card } from 'src/components/common/display/Card';
import type { IconName } from 'src/components/common/display/Icon';
import { IconCircle } from 'src/components/common/display/IconCircle';
import { Text } from 'src/components/common/display/Text';
import { spacing, type Tone } from 'src/theme';

import type { Action } from './TextLink';
import { Touchable } from './Touchable';

interface Shortcut extends Action {
  icon: IconName;
  tone: Tone;
}

export function ShortcutRow({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={styles.shortcut}
        >
          <IconCircle icon={icon} tone={tone} />
          <Text
            variant="caption"
            weight="medium"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.xs },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});

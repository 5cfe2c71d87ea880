import { StyleSheet, View } from 'react-native';

import { type Action, TextLink } from 'src/components/common/controls/TextLink';
import { spacing } from 'src/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="overline"
        color="tertiary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <TextLink
          {...action}
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});

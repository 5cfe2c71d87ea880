import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, type IconName, Text } from 'src/components/common';
import { spacing } from 'src/theme';

interface ReportCardProps {
  title: string;
  caption?: string;
  /** At the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function ReportCard({
  title,
  caption,
  accessory,
  children,
}: ReportCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="body" weight="semibold">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" color="tertiary">
              {caption}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

/** The body of a report that has nothing to show. */
export function EmptyReport({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone="neutral" />
      <Text color="secondary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

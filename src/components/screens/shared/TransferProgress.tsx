import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from 'src/components/common';
import { spacing } from 'src/theme';

interface TransferProgressProps {
  label: string;
  /** Between 0 and 1. */
  fraction: number;
}

export function TransferProgress({ label, fraction }: TransferProgressProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text color="secondary">{Math.round(fraction * 100)}%</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, OptionSheet } from 'src/components/common';
import {
  PERIOD_LABELS,
  PERIOD_OPTIONS,
} from 'src/components/screens/admin/Dashboard/periods';
import type { PeriodName } from 'src/networking/dashboard';
import { spacing } from 'src/theme';

interface PeriodChipProps {
  value: PeriodName;
  onChange(value: PeriodName): void;
}

export function PeriodChip({ value, onChange }: PeriodChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <Chip
        variant="menu"
        label={PERIOD_LABELS[value]}
        accessibilityLabel={`Period: ${PERIOD_LABELS[value]}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Period"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={PERIOD_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: spacing.md } });

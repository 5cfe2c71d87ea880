import { StyleSheet, View } from 'react-native';

import { HeroCard, Text } from 'src/components/common';
import type { Dashboard } from 'src/networking/dashboard';
import { spacing } from 'src/theme';
import { formatNumber } from 'src/utils/text';

function Counter({ label, value = '–' }: { label: string; value?: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.counter}>
      <Text variant="title" color="onHero" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
    </View>
  );
}

export function LiveCard({ today }: { today?: Dashboard['today'] }) {
  return (
    <HeroCard overline="Live · Today">
      <View style={styles.counters}>
        <Counter
          label="Entries"
          value={today && formatNumber(today.entryCount)}
        />
        <Counter
          label="Members"
          value={
            today && `${today.loggingMemberCount}/${today.activeMemberCount}`
          }
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', gap: spacing.md },
  counter: { flex: 1 },
});

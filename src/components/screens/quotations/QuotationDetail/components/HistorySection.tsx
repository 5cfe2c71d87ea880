import { StyleSheet, View } from 'react-native';

import {
  IconCircle,
  RowGroup,
  SectionHeader,
  Text,
} from 'src/components/common';
import { HISTORY_EVENTS } from 'src/components/screens/quotations/QuotationDetail/historyEvents';
import type { QuotationEvent } from 'src/networking/quotations';
import { spacing } from 'src/theme';
import { formatDayTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

/** Unlike a list row, it wraps, so that an address or a reason shows in full. */
function HistoryRow({ event }: { event: QuotationEvent }) {
  const { icon, tone, getTitle } = HISTORY_EVENTS[event.type];
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label">{getTitle(event)}</Text>
        {event.note ? (
          <Text selectable color="secondary">
            “{event.note}”
          </Text>
        ) : null}
        <Text variant="caption" color="tertiary">
          {joinParts(formatDayTime(event.at), event.recordedBy)}
        </Text>
      </View>
    </View>
  );
}

/** `history` is oldest first, and is shown newest first. */
export function HistorySection({ history }: { history: QuotationEvent[] }) {
  if (history.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {history
          .map((event, index) => <HistoryRow key={index} event={event} />)
          .reverse()}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, justifyContent: 'center' },
});

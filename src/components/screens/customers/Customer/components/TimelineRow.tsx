import { useNavigation } from '@react-navigation/native';

import { Badge, IconCircle, ListRow, Text } from 'src/components/common';
import type { TimelineItem } from 'src/components/screens/customers/Customer/timeline';
import { ENTRY_TYPES } from 'src/components/screens/entries/entryTypes';
import {
  FEEDBACK_KINDS,
  FEEDBACK_STATUSES,
} from 'src/components/screens/feedback/feedbackOptions';
import {
  getOutcomeAppearance,
  getStatusAppearance,
} from 'src/components/screens/quotations/quotationLabels';
import { SyncBadge } from 'src/components/screens/shared/SyncStatus';
import { useEntryWrite } from 'src/hooks/entries';
import { useFeedbackWrite } from 'src/hooks/feedback';
import { useQuotationWrite } from 'src/hooks/quotations';
import { useCurrentUser } from 'src/hooks/services';
import type { Entry } from 'src/networking/entries';
import type { Feedback } from 'src/networking/feedback';
import type { Quotation } from 'src/networking/quotations';
import { formatTime } from 'src/utils/dates';
import { formatMoney } from 'src/utils/money';
import { joinParts } from 'src/utils/text';

/** Returns `text` on one line, after the owner's name unless it is the user. */
function useSummary(
  { ownerId, ownerName }: Entry | Quotation | Feedback,
  text: string,
): string {
  const isOwner = useCurrentUser().id === ownerId;
  return joinParts(isOwner ? null : ownerName, text.replace(/\s+/g, ' '));
}

function EntryItem({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const write = useEntryWrite(entry.id);
  const { label, icon, tone } = ENTRY_TYPES[entry.type];
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={joinParts(label, entry.contactName)}
      subtitle={useSummary(entry, entry.notes)}
      subtitleLineCount={2}
      trailing={
        write ? <SyncBadge write={write} /> : formatTime(entry.occurredAt)
      }
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}

function QuotationItem({ quotation }: { quotation: Quotation }) {
  const navigation = useNavigation();
  const write = useQuotationWrite(quotation.id);
  const { label, tone } =
    getOutcomeAppearance(quotation) ?? getStatusAppearance(quotation);
  const itemTitles = quotation.items.map(
    item => item.description.split('\n')[0],
  );
  return (
    <ListRow
      leading={<IconCircle icon="file-document-outline" tone="violet" />}
      title={quotation.number ?? 'Quotation'}
      subtitle={useSummary(quotation, itemTitles.join(', '))}
      subtitleLineCount={2}
      trailing={
        <>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {formatMoney(quotation.total, quotation.currency)}
          </Text>
          {write ? (
            <SyncBadge write={write} />
          ) : (
            <Badge label={label} tone={tone} />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('QuotationDetail', { quotationId: quotation.id })
      }
    />
  );
}

function FeedbackItem({ feedback }: { feedback: Feedback }) {
  const navigation = useNavigation();
  const write = useFeedbackWrite(feedback.id);
  const kind = FEEDBACK_KINDS[feedback.kind];
  const { label, tone } = FEEDBACK_STATUSES[feedback.status];
  return (
    <ListRow
      leading={<IconCircle icon={kind.icon} tone={kind.tone} />}
      title={kind.label}
      subtitle={useSummary(
        feedback,
        joinParts(feedback.productName, feedback.description),
      )}
      subtitleLineCount={2}
      trailing={
        write ? (
          <SyncBadge write={write} />
        ) : (
          <Badge label={label} tone={tone} />
        )
      }
      onPress={() =>
        navigation.navigate('FeedbackDetail', { feedbackId: feedback.id })
      }
    />
  );
}

export function TimelineRow({ item }: { item: TimelineItem }) {
  if ('entry' in item) {
    return <EntryItem entry={item.entry} />;
  }
  return 'quotation' in item ? (
    <QuotationItem quotation={item.quotation} />
  ) : (
    <FeedbackItem feedback={item.feedback} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionSheet,
  DatePickerSheet,
  IconButton,
  IconCircle,
  ListRow,
  showToast,
  Text,
} from 'src/components/common';
import { ENTRY_TYPES } from 'src/components/screens/entries/entryTypes';
import { useEntryActions } from 'src/hooks/entries';
import { formatShortDate } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

import { getFollowUpInstant, getFollowUpPresets } from './followUpDates';
import {
  type FollowUp,
  formatDueDay,
  getFollowUpGroup,
} from './followUpStatus';

export function FollowUpRow({ followUp }: { followUp: FollowUp }) {
  const navigation = useNavigation();
  const { updateEntry } = useEntryActions();
  const [openSheet, setOpenSheet] = useState<'actions' | 'date' | null>(null);
  const { id, type, contactName, company } = followUp;
  const { icon, tone } = ENTRY_TYPES[type];
  const title = company || contactName;
  const isOverdue = getFollowUpGroup(followUp) === 'Overdue';

  function completeFollowUp() {
    updateEntry(id, { followUpDoneAt: new Date().toISOString() });
    showToast('Follow-up done', {
      action: {
        label: 'Undo',
        onPress: () => updateEntry(id, { followUpDoneAt: null }),
      },
    });
  }

  function moveFollowUp(followUpAt: string) {
    updateEntry(id, { followUpAt });
    showToast(`Follow-up moved to ${formatShortDate(followUpAt)}`);
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        subtitle={
          <>
            <Text variant="caption" color={isOverdue ? 'danger' : 'tertiary'}>
              {formatDueDay(followUp)}
            </Text>
            {company ? ` · ${contactName}` : null}
          </>
        }
        control={
          <IconButton
            icon="check-circle-outline"
            color="tertiary"
            label={`Mark done: ${title}`}
            onPress={completeFollowUp}
          />
        }
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={joinParts(contactName, company)}
        message={formatDueDay(followUp)}
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: 'Log the follow-up',
            icon: 'pencil-plus-outline',
            onPress: () =>
              navigation.navigate('EntryForm', {
                prefill: { type, contactName, company },
                answeredEntryId: id,
              }),
          },
          ...getFollowUpPresets().map(({ label, value }) => ({
            label: `Move to ${label.toLowerCase()}`,
            icon: 'calendar-arrow-right' as const,
            onPress: () => moveFollowUp(value),
          })),
          {
            label: 'Move to another date',
            icon: 'calendar-blank-outline',
            onPress: () => setOpenSheet('date'),
          },
          {
            label: 'Open entry',
            icon: 'notebook-outline',
            onPress: () => navigation.navigate('EntryDetail', { entryId: id }),
          },
        ]}
      />
      <DatePickerSheet
        title="Follow-up date"
        mode="date"
        isOpen={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
        value={isOverdue ? new Date() : new Date(followUp.followUpAt)}
        onChange={day => moveFollowUp(getFollowUpInstant(day))}
      />
    </>
  );
}

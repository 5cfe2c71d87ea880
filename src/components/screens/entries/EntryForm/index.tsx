import {
  Button,
  DateField,
  DraftBanner,
  FieldRow,
  FormScreen,
  RecordView,
  ScreenHeader,
  SelectField,
  TextField,
} from 'src/components/common';
import { ENTRY_TYPE_OPTIONS } from 'src/components/screens/entries/entryTypes';
import { useEntry } from 'src/hooks/entries';
import type { Entry } from 'src/networking/entries';
import type { ScreenProps } from 'src/routes/types';

import { FollowUpField } from './components/FollowUpField';
import { LocationNote } from './components/LocationNote';
import { NameFields } from './components/NameFields';
import { ENTRY_LABELS, MAX_NOTES_LENGTH } from './schema';
import { type EntryFormParameters, useEntryForm } from './useEntryForm';

const TYPE_FIELD_WIDTH = 152;
const DATE_FIELD_WIDTH = 194;

interface EntryFormProps {
  entry?: Entry;
  parameters?: EntryFormParameters;
}

function EntryForm({ entry, parameters }: EntryFormProps) {
  const { form, hasRestoredDraft, discardDraft, submit, errorMessage } =
    useEntryForm(entry, parameters);
  const { control } = form;
  const title = entry ? 'Edit entry' : 'New entry';

  return (
    <FormScreen
      header={<ScreenHeader variant="close" title={title} />}
      footer={<Button label="Save entry" onPress={submit} />}
      errorMessage={errorMessage}
    >
      {hasRestoredDraft && <DraftBanner onDiscard={discardDraft} />}
      <FieldRow minWidths={[TYPE_FIELD_WIDTH, DATE_FIELD_WIDTH]}>
        <SelectField
          control={control}
          name="type"
          label={ENTRY_LABELS.type}
          options={ENTRY_TYPE_OPTIONS}
        />
        <DateField
          control={control}
          name="occurredAt"
          label={ENTRY_LABELS.occurredAt}
          mode="datetime"
        />
      </FieldRow>
      <NameFields form={form} />
      <TextField
        control={control}
        name="notes"
        label={ENTRY_LABELS.notes}
        variant="multiline"
        placeholder="What was said, and what comes next?"
        characterLimit={MAX_NOTES_LENGTH}
      />
      <FollowUpField control={control} />
      {!entry && <LocationNote />}
    </FormScreen>
  );
}

function SavedEntryForm({ entryId }: { entryId: string }) {
  const state = useEntry(entryId);
  return (
    <RecordView state={state} title="Edit entry" missingTitle="Entry not found">
      {entry => <EntryForm entry={entry} />}
    </RecordView>
  );
}

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>) {
  const entryId = route.params?.entryId;
  return entryId ? (
    <SavedEntryForm entryId={entryId} />
  ) : (
    <EntryForm parameters={route.params} />
  );
}

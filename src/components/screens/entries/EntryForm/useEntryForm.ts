import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { showToast } from 'src/components/common';
import { useEntryActions, useEntryWrite } from 'src/hooks/entries';
import { useCurrentUser } from 'src/hooks/services';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import {
  type FormSubmission,
  showFieldErrors,
  useFormSubmit,
} from 'src/hooks/useFormSubmit';
import type { Entry } from 'src/networking/entries';
import { type LocationFix, usePlatform } from 'src/platform';
import type { ScreenProps } from 'src/routes/types';

import {
  applyEntryValues,
  createBlankEntry,
  getEntryValues,
} from './entryValues';
import { ENTRY_LABELS, entrySchema, type EntryValues } from './schema';

export type EntryFormParameters = ScreenProps<'EntryForm'>['route']['params'];

interface LocationRequest {
  fix: LocationFix | null;
  result: Promise<LocationFix | null>;
}

/** Starts a fix when the form opens, so that saving never waits for one. */
function useLocationRequest(isEnabled: boolean) {
  const { location } = usePlatform();
  const requestRef = useRef<LocationRequest | null>(null);
  useEffect(() => {
    if (isEnabled) {
      const request: LocationRequest = { fix: null, result: location.getFix() };
      request.result.then(fix => (request.fix = fix));
      requestRef.current = request;
    }
  }, [isEnabled, location]);
  return requestRef;
}

/** Edits `savedEntry`, or creates an entry without it. */
export function useEntryForm(
  savedEntry: Entry | undefined,
  { prefill, answeredEntryId }: EntryFormParameters = {},
): DraftedForm<EntryValues> & FormSubmission {
  const navigation = useNavigation<ScreenProps<'EntryForm'>['navigation']>();
  const user = useCurrentUser();
  const { saveEntry, updateEntry, fillEntryLocation } = useEntryActions();
  const [blankEntry] = useState(() => ({
    ...createBlankEntry(user),
    ...prefill,
  }));
  const entry = savedEntry ?? blankEntry;
  const locationRequest = useLocationRequest(!savedEntry);
  const refusal = useEntryWrite(entry.id)?.refusal;
  const draftedForm = useDraftedForm({
    formKey: `entry.${savedEntry?.id ?? JSON.stringify(prefill ?? {})}`,
    schema: entrySchema,
    initialValues: getEntryValues(entry),
  });
  const { form, removeDraft } = draftedForm;

  useEffect(() => {
    showFieldErrors(form, ENTRY_LABELS, refusal?.fields ?? {});
  }, [form, refusal]);

  const submission = useFormSubmit(form, ENTRY_LABELS, values => {
    const request = locationRequest.current;
    const { id } = saveEntry({
      ...applyEntryValues(entry, values),
      location: entry.location ?? request?.fix ?? null,
    });
    request?.result.then(fix => fix && fillEntryLocation(id, fix));
    if (answeredEntryId) {
      updateEntry(answeredEntryId, {
        followUpDoneAt: new Date().toISOString(),
      });
    }
    removeDraft();
    showToast('Entry saved');
    if (prefill || id === savedEntry?.id) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Entries' });
    }
  });

  return { ...draftedForm, ...submission };
}

import { v4 as createUuid } from 'uuid';

import type { Entry } from 'src/networking/entries';
import type { User } from 'src/networking/users';

import type { EntryValues } from './schema';

/** Returns an unsaved entry with the form's defaults. */
export function createBlankEntry(owner: User): Entry {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    ownerId: owner.id,
    ownerName: owner.name,
    type: 'meeting',
    contactName: '',
    company: '',
    occurredAt: now,
    notes: '',
    followUpAt: null,
    followUpDoneAt: null,
    location: null,
    revision: 0,
    createdAt: now,
    updatedAt: now,
  };
}

export function getEntryValues(entry: Entry): EntryValues {
  const { type, occurredAt, contactName, company, notes, followUpAt } = entry;
  return { type, occurredAt, contactName, company, notes, followUpAt };
}

/** A changed follow-up date reopens the follow-up. */
export function applyEntryValues(entry: Entry, values: EntryValues): Entry {
  const hasSameFollowUp =
    Date.parse(values.followUpAt ?? '') === Date.parse(entry.followUpAt ?? '');
  return {
    ...entry,
    ...values,
    followUpDoneAt: hasSameFollowUp ? entry.followUpDoneAt : null,
  };
}

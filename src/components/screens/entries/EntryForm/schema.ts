import Joi from 'joi';

import type { Entry } from 'src/networking/entries';
import {
  createFormSchema,
  createInstant,
  createOptionalText,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

export const MAX_NOTES_LENGTH = 4_000;

export type EntryValues = Pick<
  Entry,
  'type' | 'occurredAt' | 'contactName' | 'company' | 'notes' | 'followUpAt'
>;

export const ENTRY_LABELS = {
  type: 'Type',
  occurredAt: 'When',
  contactName: 'Contact name',
  company: 'Company',
  notes: 'Notes',
  followUpAt: 'Follow up',
} satisfies Record<keyof EntryValues, string>;

export const entrySchema = createFormSchema<EntryValues>({
  type: Joi.string().required().label(ENTRY_LABELS.type),
  occurredAt: createInstant(ENTRY_LABELS.occurredAt),
  contactName: createRequiredText(ENTRY_LABELS.contactName, MAX_NAME_LENGTH),
  company: createOptionalText(ENTRY_LABELS.company, MAX_NAME_LENGTH),
  notes: createOptionalText(ENTRY_LABELS.notes, MAX_NOTES_LENGTH),
  followUpAt: createInstant(ENTRY_LABELS.followUpAt).allow(null),
});

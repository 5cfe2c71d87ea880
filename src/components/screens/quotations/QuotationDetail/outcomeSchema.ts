import Joi from 'joi';

import type { OutcomeWrite } from 'src/networking/quotations';
import { createFormSchema, createOptionalText } from 'src/utils/validation';

export const MAX_NOTE_LENGTH = 1_000;

export interface OutcomeValues {
  outcome: OutcomeWrite['outcome'];
  note: string;
}

export const OUTCOME_LABELS = {
  outcome: 'Outcome',
  note: 'Note',
} satisfies Record<keyof OutcomeValues, string>;

export const outcomeSchema = createFormSchema<OutcomeValues>({
  outcome: Joi.string().required().label(OUTCOME_LABELS.outcome),
  note: createOptionalText(OUTCOME_LABELS.note, MAX_NOTE_LENGTH),
});

import Joi from 'joi';

import type { LockerFileDetails } from 'src/networking/locker';
import { splitFileName } from 'src/utils/files';
import { countCharacters } from 'src/utils/text';
import { createFormSchema, createRequiredText } from 'src/utils/validation';

const MAX_TITLE_LENGTH = 120;
const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 30;

export interface DetailsValues {
  title: string;
  /** Separated by commas. */
  tags: string;
}

export const DETAILS_LABELS = { title: 'Title', tags: 'Tags' };

function parseTags(text: string): string[] {
  const tags = text.split(/[,，、،]/).map(tag => tag.trim().toLowerCase());
  return [...new Set(tags.filter(Boolean))];
}

function validateTags(
  text: string,
  helpers: Joi.CustomHelpers,
): string | Joi.ErrorReport {
  const tags = parseTags(text);
  if (tags.length > MAX_TAG_COUNT) {
    return helpers.message({ custom: `Use at most ${MAX_TAG_COUNT} tags` });
  }
  if (tags.some(tag => countCharacters(tag) > MAX_TAG_LENGTH)) {
    return helpers.message({
      custom: `A tag can have at most ${MAX_TAG_LENGTH} characters`,
    });
  }
  return text;
}

export const detailsSchema = createFormSchema<DetailsValues>({
  title: createRequiredText(DETAILS_LABELS.title, MAX_TITLE_LENGTH),
  tags: Joi.string().allow('').custom(validateTags),
});

export function convertToDetails(values: DetailsValues): LockerFileDetails {
  return { title: values.title, tags: parseTags(values.tags) };
}

export function suggestTitle(fileName: string): string {
  return splitFileName(fileName).stem.replace(/_+/g, ' ').trim();
}

import Joi from 'joi';

/** Of a person, a company or a product. */
export const MAX_NAME_LENGTH = 120;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
// Joi's `email()` refuses international domains on React Native, whose `URL`
// has no punycode. The server applies the strict check.
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

/** Joi options that make every message a sentence about the labelled field. */
const MESSAGE_PREFERENCES: Joi.ValidationOptions = {
  errors: { wrap: { label: false } },
  messages: {
    'any.required': '{#label} is required',
    'string.base': '{#label} is required',
    'string.empty': '{#label} is required',
    'string.pattern.name': 'Enter a valid e-mail address',
    'date.range': `Choose a date between ${MIN_YEAR} and ${MAX_YEAR}`,
    'string.min': '{#label} needs at least {#limit} characters',
    'string.max': '{#label} can have at most {#limit} characters',
  },
};

export function createFormSchema<Values>(
  fields: Joi.PartialSchemaMap<Values>,
): Joi.ObjectSchema<Values> {
  return Joi.object<Values>(fields).prefs(MESSAGE_PREFERENCES);
}

export function createRequiredText(
  label: string,
  maxLength: number,
): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).required().label(label);
}

export function createOptionalText(
  label: string,
  maxLength: number,
): Joi.StringSchema {
  return createRequiredText(label, maxLength).allow('');
}

export function createEmailText(label: string): Joi.StringSchema {
  return createRequiredText(label, MAX_EMAIL_LENGTH).pattern(
    EMAIL_PATTERN,
    'email',
  );
}

/** An ISO 8601 instant in the years that the API accepts. */
export function createInstant(label: string): Joi.StringSchema {
  return Joi.string()
    .required()
    .label(label)
    .custom((instant: string, helpers) => {
      const year = new Date(instant).getUTCFullYear();
      return year >= MIN_YEAR && year <= MAX_YEAR
        ? instant
        : helpers.error('date.range');
    });
}

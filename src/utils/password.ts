import Joi from 'joi';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

/** Unlike other text, a password is never trimmed. */
export function createPasswordText(label: string): Joi.StringSchema {
  return Joi.string().max(MAX_PASSWORD_LENGTH).required().label(label);
}

export function createNewPasswordText(label: string): Joi.StringSchema {
  return createPasswordText(label).min(MIN_PASSWORD_LENGTH);
}

import Joi from 'joi';

import { createTaxPercentage } from 'src/utils/decimalValidation';
import {
  createFormSchema,
  createOptionalText,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

const MAX_TAX_NUMBER_LENGTH = 60;
const MAX_VALIDITY_DAYS = 365;
export const MAX_ADDRESS_LENGTH = 400;
export const MAX_TERMS_LENGTH = 4000;

export const COMPANY_LABELS = {
  name: 'Company name',
  currency: 'Currency',
  timeZone: 'Time zone',
  address: 'Address',
  taxNumber: 'Tax number',
  defaultTaxPct: 'Tax',
  defaultValidityDays: 'Valid for',
  defaultTerms: 'Terms',
};

export type CompanyValues = Record<keyof typeof COMPANY_LABELS, string>;

function validateDayCount(
  text: string,
  helpers: Joi.CustomHelpers,
): string | Joi.ErrorReport {
  return /^0*[1-9]\d*$/.test(text) && Number(text) <= MAX_VALIDITY_DAYS
    ? text
    : helpers.message({ custom: `Enter 1 to ${MAX_VALIDITY_DAYS} days` });
}

export const companySchema = createFormSchema<CompanyValues>({
  name: createRequiredText(COMPANY_LABELS.name, MAX_NAME_LENGTH),
  currency: Joi.string().required().label(COMPANY_LABELS.currency),
  timeZone: Joi.string().required().label(COMPANY_LABELS.timeZone),
  address: createOptionalText(COMPANY_LABELS.address, MAX_ADDRESS_LENGTH),
  taxNumber: createOptionalText(
    COMPANY_LABELS.taxNumber,
    MAX_TAX_NUMBER_LENGTH,
  ),
  defaultTaxPct: createTaxPercentage(COMPANY_LABELS.defaultTaxPct),
  defaultValidityDays: Joi.string()
    .trim()
    .required()
    .label('The number of days')
    .custom(validateDayCount),
  defaultTerms: createOptionalText(
    COMPANY_LABELS.defaultTerms,
    MAX_TERMS_LENGTH,
  ),
});

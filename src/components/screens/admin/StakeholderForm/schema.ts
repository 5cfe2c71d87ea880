import Joi from 'joi';

import type { Stakeholder } from 'src/networking/stakeholders';
import {
  createEmailText,
  createFormSchema,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

const MAX_PRODUCT_COUNT = 500;

export type StakeholderValues = Pick<
  Stakeholder,
  'name' | 'email' | 'products'
>;

export const STAKEHOLDER_LABELS = {
  name: 'Name',
  email: 'E-mail',
  products: 'Products',
};

export const stakeholderSchema = createFormSchema<StakeholderValues>({
  name: createRequiredText(STAKEHOLDER_LABELS.name, MAX_NAME_LENGTH),
  email: createEmailText(STAKEHOLDER_LABELS.email),
  products: Joi.array()
    .max(MAX_PRODUCT_COUNT)
    .messages({ 'array.max': 'Choose at most {#limit} products' }),
});

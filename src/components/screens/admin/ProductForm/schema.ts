import Joi from 'joi';

import type { Product } from 'src/networking/products';
import { createUnitPrice } from 'src/utils/decimalValidation';
import {
  createFormSchema,
  createRequiredText,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

const MAX_SKU_LENGTH = 64;

export type ProductValues = Omit<Product, 'id'>;

export const PRODUCT_LABELS = {
  name: 'Name',
  sku: 'SKU',
  unitPrice: 'Unit price',
  currency: 'Currency',
  active: 'Active',
};

export const productSchema = createFormSchema<ProductValues>({
  name: createRequiredText(PRODUCT_LABELS.name, MAX_NAME_LENGTH),
  sku: createRequiredText(PRODUCT_LABELS.sku, MAX_SKU_LENGTH),
  unitPrice: createUnitPrice(PRODUCT_LABELS.unitPrice),
  currency: Joi.string().required(),
  active: Joi.boolean().required(),
});

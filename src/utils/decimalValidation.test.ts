import {
  createDiscountPercentage,
  createQuantity,
  createTaxPercentage,
  createUnitPrice,
} from './decimalValidation';
import { createFormSchema } from './validation';

const schema = createFormSchema({
  price: createUnitPrice('Price').optional(),
  quantity: createQuantity('Quantity').optional(),
  discount: createDiscountPercentage('Discount').optional(),
  tax: createTaxPercentage('Tax').optional(),
});

it('converts valid text to decimal strings', () => {
  const values = { price: '7,25', quantity: '.5', discount: '100', tax: '0' };

  expect(schema.validate(values)).toEqual({
    value: { price: '7.25', quantity: '0.5', discount: '100', tax: '0' },
  });
});

it.each([
  [{ price: '' }, 'Price is required'],
  [{ price: 'ten' }, 'Price must be a number like 1250.5'],
  [{ price: '-1' }, "Price can't be negative"],
  [{ price: '0.125' }, 'Price can have at most 2 decimals'],
  [{ price: '1000000000' }, 'Price can be at most 999,999,999.99'],
  [{ quantity: '0' }, 'Quantity must be more than 0'],
  [{ discount: '100.1' }, 'Discount can be at most 100'],
  [{ tax: '51' }, 'Tax can be at most 50'],
])('refuses %j', (values, expectedMessage) => {
  expect(schema.validate(values).error?.message).toBe(expectedMessage);
});

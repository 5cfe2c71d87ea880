import Big from 'big.js';
import Joi from 'joi';

import { formatDecimal, formatDecimalInput, parseDecimal } from './decimals';

interface DecimalBounds {
  max: string;
  decimalPlaces: number;
  allowsZero: boolean;
}

function findBoundsViolation(
  value: Big,
  { max, decimalPlaces, allowsZero }: DecimalBounds,
): string | null {
  if (allowsZero ? value.lt(0) : value.lte(0)) {
    return allowsZero ? "can't be negative" : 'must be more than 0';
  }
  if (value.gt(max)) {
    return `can be at most ${formatDecimal(max)}`;
  }
  return value.round(decimalPlaces).eq(value)
    ? null
    : `can have at most ${decimalPlaces} decimals`;
}

/** Validates typed text, and converts it to a decimal string. */
function createDecimal(label: string, bounds: DecimalBounds): Joi.StringSchema {
  return Joi.string()
    .trim()
    .required()
    .label(label)
    .custom((text: string, helpers) => {
      const value = parseDecimal(text);
      const violation =
        value === null
          ? `must be a number like ${formatDecimalInput('1250.5')}`
          : findBoundsViolation(new Big(value), bounds);
      return violation
        ? helpers.message({ custom: `{#label} ${violation}` })
        : value;
    });
}

export function createUnitPrice(label: string): Joi.StringSchema {
  return createDecimal(label, {
    max: '999999999.99',
    decimalPlaces: 2,
    allowsZero: true,
  });
}

export function createQuantity(label: string): Joi.StringSchema {
  return createDecimal(label, {
    max: '999999.999',
    decimalPlaces: 3,
    allowsZero: false,
  });
}

function createPercentage(label: string, max: string): Joi.StringSchema {
  return createDecimal(label, { max, decimalPlaces: 3, allowsZero: true });
}

export function createDiscountPercentage(label: string): Joi.StringSchema {
  return createPercentage(label, '100');
}

export function createTaxPercentage(label: string): Joi.StringSchema {
  return createPercentage(label, '50');
}

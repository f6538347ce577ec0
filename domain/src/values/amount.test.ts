import { describe, expect, it } from 'vitest';

import { amountSchema, formatAmount, formatShortAmount, hasExcessDecimals } from './amount';

describe('amountSchema', () => {
  it.each([
    [1250.5, 'Expected a decimal string such as "1250.50"'],
    ['-1', "Amount can't be negative"],
    ['1,250', 'Enter an amount such as 1250.50'],
    ['9'.repeat(30), 'Use at most 12 digits before the decimals'],
  ])('rejects %j with "%s"', (amount, expectedMessage) => {
    expect(amountSchema.safeParse(amount).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('hasExcessDecimals', () => {
  it.each([
    ['85000.00', 'JPY', false],
    ['85000.5', 'JPY', true],
    ['1.005', 'USD', true],
    ['1.005', 'KWD', false],
  ])('for %s in %s returns %s', (amount, currencyCode, expected) => {
    expect(hasExcessDecimals(amount, currencyCode)).toBe(expected);
  });
});

describe('formatAmount', () => {
  it.each([
    ['1250', 'USD', '$1,250.00'],
    ['1250.50', 'EUR', '€1,250.50'],
    ['85000', 'JPY', '¥85,000'],
    ['999999999999.999', 'KWD', 'KWD\u00A0999,999,999,999.999'],
  ])('formats %s in %s as %s', (amount, currencyCode, expectedText) => {
    expect(formatAmount(amount, currencyCode)).toBe(expectedText);
  });
});

describe('formatShortAmount', () => {
  it.each([
    ['1250.00', '$1,250'],
    ['1250.50', '$1,250.50'],
  ])('formats %s as %s', (amount, expectedText) => {
    expect(formatShortAmount(amount, 'USD')).toBe(expectedText);
  });
});

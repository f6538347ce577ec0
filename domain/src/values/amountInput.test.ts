import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { amountSchema } from './amount';
import { formatAmountInput, parseAmountInput } from './amountInput';
import { CURRENCIES, getDecimalCount } from './currency';

describe('parseAmountInput', () => {
  it.each([
    ['1250', 'USD', '1250.00'],
    ['1,250.50', 'USD', '1250.50'],
    ['1.250,50', 'EUR', '1250.50'],
    ['1 250,5', 'EUR', '1250.50'],
    ['1\u202F250,50\u00A0€', 'EUR', '1250.50'],
    ['1,250', 'USD', '1250.00'],
    ['1.250', 'EUR', '1250.00'],
    ['1.250,-', 'EUR', '1250.00'],
    ['1250,5', 'USD', '1250.50'],
    ['1250.', 'USD', '1250.00'],
    ['.5', 'USD', '0.50'],
    ['0', 'USD', '0.00'],
    ['0950', 'USD', '950.00'],
    ['  950 ', 'USD', '950.00'],
    ['$1,250', 'USD', '1250.00'],
    ['$1,250', 'CAD', '1250.00'],
    ['US$ 1,250', 'USD', '1250.00'],
    ['1250 eur', 'EUR', '1250.00'],
    ['1’250.50', 'CHF', '1250.50'],
    ['₹1,25,000', 'INR', '125000.00'],
    ['25,000/-', 'INR', '25000.00'],
    ['kr. 8.500', 'DKK', '8500.00'],
    ['\u200F4,500.00\u00A0\u200F₪', 'ILS', '4500.00'],
    ['85000', 'JPY', '85000'],
    ['85000.00', 'JPY', '85000'],
    ['￥８５，０００', 'JPY', '85000'],
    ['١٢٥٠٫٥', 'AED', '1250.50'],
    ['1250.125', 'KWD', '1250.125'],
    ['999999999999.99', 'USD', '999999999999.99'],
  ])('parses %j in %s as %s', (input, currencyCode, expectedAmount) => {
    expect(parseAmountInput(input, currencyCode)).toEqual({
      success: true,
      amount: expectedAmount,
    });
  });

  it.each(['', '   '])('parses %j as no amount', (input) => {
    expect(parseAmountInput(input, 'USD')).toEqual({ success: true, amount: null });
  });

  it.each([
    ['-5', 'USD', "Amount can't be negative"],
    ['$−5', 'USD', "Amount can't be negative"],
    ['free', 'USD', 'Enter an amount such as 1,250.50'],
    ['.', 'USD', 'Enter an amount such as 1,250.50'],
    ['1.2.3', 'USD', 'Enter an amount such as 1,250.50'],
    ['1,250,50', 'USD', 'Enter an amount such as 1,250.50'],
    ['12 50', 'USD', 'Enter an amount such as 1,250.50'],
    ['1e3', 'USD', 'Enter an amount such as 1,250.50'],
    ['12.-50', 'USD', 'Enter an amount such as 1,250.50'],
    ['1200-1300', 'USD', 'Enter an amount such as 1,250.50'],
    ['2k', 'USD', 'Enter the full amount in USD, without “k”'],
    ['€900', 'USD', 'Enter the full amount in USD, without “€”'],
    ['12.3456', 'USD', 'USD amounts have at most 2 decimals'],
    ['1250.000', 'USD', 'USD amounts have at most 2 decimals'],
    ['850.5', 'JPY', 'JPY amounts have no decimals'],
    ['1.250', 'KWD', 'Type 1250 for thousands, or 1.2500 for decimals'],
    ['1000000000000', 'USD', 'Use at most 12 digits before the decimals'],
  ])('rejects %j in %s with "%s"', (input, currencyCode, expectedMessage) => {
    expect(parseAmountInput(input, currencyCode)).toEqual({
      success: false,
      message: expectedMessage,
    });
  });

  it('returns only amounts that amountSchema accepts', () => {
    const inputs = fc.string({ unit: fc.constantFrom(..."0123456789.,' $-") });

    fc.assert(
      fc.property(inputs, fc.constantFrom(...CURRENCIES), (input, { code }) => {
        const result = parseAmountInput(input, code);
        fc.pre(result.success);
        expect(amountSchema.nullable().safeParse(result.amount).success).toBe(true);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

describe('formatAmountInput', () => {
  it.each([
    ['1250.5', 'USD', '1,250.50'],
    ['85000', 'JPY', '85,000'],
    ['1.250', 'KWD', '1.2500'],
    [null, 'USD', ''],
  ])('formats %s in %s as %j', (amount, currencyCode, expectedText) => {
    expect(formatAmountInput(amount, currencyCode)).toBe(expectedText);
  });

  it.each(['JPY', 'USD', 'KWD'])(
    'round-trips a %s amount through parseAmountInput',
    (currencyCode) => {
      const decimalCount = getDecimalCount(currencyCode);
      const fractionPattern = decimalCount === 0 ? '' : `\\.\\d{${decimalCount}}`;
      const amounts = fc.stringMatching(new RegExp(`^(0|[1-9]\\d{0,11})${fractionPattern}$`));

      fc.assert(
        fc.property(amounts, (amount) => {
          const text = formatAmountInput(amount, currencyCode);
          expect(parseAmountInput(text, currencyCode)).toEqual({ success: true, amount });
        }),
        { seed: 1, numRuns: 1000 }
      );
    }
  );
});

import { describe, expect, it } from 'vitest';

import { currencyCodeSchema, getDecimalCount } from './currency';

describe('currencyCodeSchema', () => {
  it.each([
    [' eur ', 'EUR'],
    ['XOF', 'XOF'],
  ])('parses %j as %s', (input, expectedCode) => {
    expect(currencyCodeSchema.parse(input)).toBe(expectedCode);
  });

  it.each(['', 'ZZZ', 'XAU', 'XXX', 'USN'])('rejects %j', (input) => {
    expect(currencyCodeSchema.safeParse(input).error.issues[0].message).toBe('Choose a currency');
  });
});

describe('getDecimalCount', () => {
  it('throws for an unknown currencyCode', () => {
    expect(() => getDecimalCount('ZZZ')).toThrow('currencyCode ZZZ');
  });
});

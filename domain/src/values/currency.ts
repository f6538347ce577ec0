import currencyCodes from 'currency-codes';
import { z } from 'zod';

export interface Currency {
  code: string;
  name: string;
  decimalCount: number;
}

// ISO 4217 also lists funds, precious metals and accounting units, in which no rent is paid.
const NON_CIRCULATING_CODE = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimalCount: digits }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getDecimalCount(currencyCode: string): number {
  const currency = currenciesByCode.get(currencyCode);
  if (!currency) throw new RangeError(`currencyCode ${currencyCode} is not an ISO 4217 currency`);
  return currency.decimalCount;
}

export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrencyCode, 'Choose a currency');

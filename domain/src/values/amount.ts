import { z } from 'zod';

import { LIMITS } from '../limits';
import { getDecimalCount } from './currency';

/** A sum of money as a decimal string, such as `1250.50`. */
export type Amount = string;

export const NEGATIVE_AMOUNT_MESSAGE = "Amount can't be negative";

export const amountSchema = z
  .string('Expected a decimal string such as "1250.50"')
  .refine((amount) => !amount.startsWith('-'), NEGATIVE_AMOUNT_MESSAGE)
  .regex(/^\d+(\.\d{1,3})?$/, 'Enter an amount such as 1250.50')
  .refine(
    (amount) => amount.replace(/\..*/, '').length <= LIMITS.amountIntegerDigits,
    `Use at most ${LIMITS.amountIntegerDigits} digits before the decimals`
  );

/** Returns the message for an amount that has more decimals than `currencyCode` has. */
export function getDecimalCountMessage(currencyCode: string): string {
  const decimalCount = getDecimalCount(currencyCode);
  return decimalCount === 0
    ? `${currencyCode} amounts have no decimals`
    : `${currencyCode} amounts have at most ${decimalCount} decimals`;
}

/** Trailing zeros do not count: `85000.00` is a valid JPY amount. */
export function hasExcessDecimals(amount: Amount, currencyCode: string): boolean {
  const [, fraction = ''] = amount.split('.');
  return /[1-9]/.test(fraction.slice(getDecimalCount(currencyCode)));
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** An amount has at most 15 significant digits, so the conversion to a number is lossless. */
export function formatNumber(amount: Amount, options: Intl.NumberFormatOptions): string {
  const cacheKey = JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat('en-US', options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(Number(amount));
}

function formatCurrency(amount: Amount, currencyCode: string, decimalCount: number): string {
  return formatNumber(amount, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Formats "$1,250.00", "€1,250.50" or "¥85,000". */
export function formatAmount(amount: Amount, currencyCode: string): string {
  return formatCurrency(amount, currencyCode, getDecimalCount(currencyCode));
}

/** Like `formatAmount`, without the decimals of a whole amount: "$1,250". */
export function formatShortAmount(amount: Amount, currencyCode: string): string {
  return Number.isInteger(Number(amount))
    ? formatCurrency(amount, currencyCode, 0)
    : formatAmount(amount, currencyCode);
}

import {
  type Amount,
  amountSchema,
  formatNumber,
  getDecimalCountMessage,
  hasExcessDecimals,
  NEGATIVE_AMOUNT_MESSAGE,
} from './amount';
import { getDecimalCount } from './currency';
import { normalisePastedText } from './text';

type AmountParseResult =
  { success: true; amount: Amount | null } | { success: false; message: string };

const FORMAT_MESSAGE = 'Enter an amount such as 1,250.50';

// Captures the text before the number, the number, and the text after it.
const INPUT_PARTS = /^([^\d.,]*)([\d.,' ]+)([^\d.,]*)$/;
// "1,250" or "1.250".
const LONE_GROUP_SEPARATOR = /^[1-9]\d{0,2}[.,]\d{3}$/;
// "1,250,000", "1 250" or the Indian "1,25,000": one kind of separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
// Captures the integer part, the last "." or "," and the digits after it.
const DECIMAL_PARTS = /^(.*)([.,])(\d*)$/;

function normaliseInput(input: string): string {
  return (
    normalisePastedText(input)
      // Both ranges of Arabic-Indic digits start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replaceAll('\u066B', '.')
      .replace(/[’\u066C]/g, "'")
      // The full stop of "Rs." or "kr." is not a separator.
      .replace(/([a-z])\./gi, '$1')
      // "1.250,-" and "25,000/-" are whole amounts.
      .replace(/(\d)[.,/][-–]+(?=\D*$)/, '$1')
      .replace(/\s+/g, ' ')
  );
}

/** Returns the upper-case spellings of `currencyCode`; for CAD they are "CAD", "CA$" and "$". */
function listCurrencySymbols(currencyCode: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    formatNumber('0', { style: 'currency', currency: currencyCode, currencyDisplay })
      .replace(/[\d.\s]/g, '')
      .toUpperCase()
  );
  const signs = symbols.map((symbol) => symbol.replace(/^[A-Z]+/, ''));
  const countryCode = currencyCode.slice(0, 2);
  return [currencyCode, ...symbols, ...signs, ...signs.map((sign) => countryCode + sign)];
}

/** Returns the digits before and after the decimal separator, or null if `number` is malformed. */
function splitNumber(number: string): { integer: string; fraction: string } | null {
  const decimalParts = GROUPED_INTEGER.test(number) ? null : DECIMAL_PARTS.exec(number);
  const [, integer = number, separator, fraction = ''] = decimalParts ?? [];
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const reusesSeparator = separator !== undefined && integer.includes(separator);
  if (!isValidInteger || reusesSeparator || integer + fraction === '') return null;
  return { integer: integer.replace(/\D/g, '').replace(/^0+/, '') || '0', fraction };
}

function createFailure(message: string): AmountParseResult {
  return { success: false, message };
}

/** Parses an amount as a user types it. Empty `input` gives a null amount. */
export function parseAmountInput(input: string, currencyCode: string): AmountParseResult {
  const text = normaliseInput(input);
  if (text === '') return { success: true, amount: null };
  if (/^\D*[-−–]/.test(text)) return createFailure(NEGATIVE_AMOUNT_MESSAGE);

  const [prefix, number, suffix] = (INPUT_PARTS.exec(text) ?? [])
    .slice(1)
    .map((part) => part.trim());
  const digits = number ? splitNumber(number) : null;
  if (!number || !digits) return createFailure(FORMAT_MESSAGE);

  const symbols = listCurrencySymbols(currencyCode);
  const unknownText = [prefix, suffix].find(
    (part) => part && !symbols.includes(part.toUpperCase())
  );
  if (unknownText) {
    return createFailure(`Enter the full amount in ${currencyCode}, without “${unknownText}”`);
  }

  const decimalCount = getDecimalCount(currencyCode);
  if (decimalCount === 3 && LONE_GROUP_SEPARATOR.test(number)) {
    return createFailure(`Type ${digits.integer} for thousands, or ${number}0 for decimals`);
  }

  const { integer, fraction } = digits;
  // "1250.000" may be a misplaced thousands separator, so its zeros are not dropped.
  const isPossibleGroup = fraction.length === 3 && decimalCount < 3;
  if (isPossibleGroup || hasExcessDecimals(`${integer}.${fraction}`, currencyCode)) {
    return createFailure(getDecimalCountMessage(currencyCode));
  }

  const decimals = fraction.padEnd(decimalCount, '0').slice(0, decimalCount);
  const amount = decimals === '' ? integer : `${integer}.${decimals}`;
  const [issue] = amountSchema.safeParse(amount).error?.issues ?? [];
  return issue ? createFailure(issue.message) : { success: true, amount };
}

/** Formats `amount` for a text field, such that `parseAmountInput` returns the same value. */
export function formatAmountInput(amount: Amount | null, currencyCode: string): string {
  if (amount === null) return '';
  const decimalCount = getDecimalCount(currencyCode);
  const text = formatNumber(amount, { minimumFractionDigits: decimalCount });
  const isAmbiguous = decimalCount === 3 && LONE_GROUP_SEPARATOR.test(text);
  return isAmbiguous ? `${text}0` : text;
}

import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

// Zero-width and direction marks, which text pasted from a contact card often contains.
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

// Letters that Unicode normalisation does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Returns a schema for trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'Remove the NUL or incomplete character from this text'
    );
}

/** Trims `text`, converts full-width characters to ASCII and removes invisible marks. */
export function normalisePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
}

/** Lower-cases `text` and removes accents, apostrophes and repeated white space. */
export function normaliseSearchText(text: string): string {
  return text
    .replace(/['‘’ʼ`´＇]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Joins `items` as "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Formats "1 lease" or "2 leases". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

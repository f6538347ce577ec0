import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

// Zero-width and direction marks, which text pasted from a contact card often contains.
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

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

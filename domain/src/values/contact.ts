import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from './text';

// Zero-width and direction marks, which a value pasted from a contact card often contains.
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const PHONE_NUMBER = /^([+\d\s()./\-\u2010-\u2015]+?)(?:[\s,]*(?:extension|ext\.?|x|#)\s*(\d+))?$/i;
const MIN_PHONE_LENGTH = 3;
const EMAIL_MESSAGE = 'Enter an email address such as name@example.com';

const emailFormatSchema = z.email().max(LIMITS.emailLength);

function normalisePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
}

/** Returns the dialable part of `phone` for a `tel:` URL, or null if `phone` is not a number. */
export function getDialString(phone: string): string | null {
  const [, number = '', extension] = PHONE_NUMBER.exec(phone) ?? [];
  // In "+44 (0)20 …" the trunk prefix "(0)" is not dialled.
  const digits = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  if (digits.length < MIN_PHONE_LENGTH) return null;
  return extension ? `${digits},${extension}` : digits;
}

const optionalEmailSchema = z
  .string()
  .overwrite((email) => normalisePastedText(email).replaceAll('’', "'").toLowerCase())
  .refine((email) => email === '' || emailFormatSchema.safeParse(email).success, EMAIL_MESSAGE);

export const emailSchema = optionalEmailSchema.min(1, EMAIL_MESSAGE);

const optionalPhoneSchema = createTextSchema(LIMITS.phoneLength)
  .overwrite(normalisePastedText)
  .refine(
    (phone) => phone === '' || getDialString(phone) !== null,
    'Enter one phone number, such as +1 555 010 0199'
  );

export const contactSchema = z.object({
  name: createTextSchema(LIMITS.nameLength),
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
});

export type Contact = z.infer<typeof contactSchema>;

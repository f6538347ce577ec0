import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema, normalisePastedText } from './text';

const PHONE_NUMBER = /^([+\d\s()./\-\u2010-\u2015]+?)(?:[\s,]*(?:extension|ext\.?|x|#)\s*(\d+))?$/i;
// E.164 allows 15 digits after the international prefix, so two numbers in one field do not match.
const DIAL_DIGITS = /^(\+|00)?\d{3,15}$/;
// Unlike zod's default pattern, this accepts "&" and "=" before the "@", and a Punycode TLD.
const EMAIL_ADDRESS = /^[\w'&+=-]+(\.[\w'&+=-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
const EMAIL_MESSAGE = 'Enter an email address such as name@example.com';

const emailFormatSchema = z.email({ pattern: EMAIL_ADDRESS }).max(LIMITS.emailLength);

/** Returns the dialable part of `phone` for a `tel:` URL, or null if `phone` is not a number. */
export function getDialString(phone: string): string | null {
  // PHONE_NUMBER takes quadratic time, and zod runs a refinement after a failed length check too.
  if (phone.length > LIMITS.phoneLength) return null;
  const [, number = '', extension] = PHONE_NUMBER.exec(phone) ?? [];
  // In "+44 (0)20 …" the trunk prefix "(0)" is not dialled.
  const digits = number.replace(/(\d\D*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  if (!DIAL_DIGITS.test(digits)) return null;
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

/** Returns each email address in `contacts` once. */
export function listEmails(contacts: Contact[]): string[] {
  return [...new Set(contacts.map(({ email }) => email).filter((email) => email !== ''))];
}

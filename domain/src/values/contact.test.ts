import { describe, expect, it } from 'vitest';

import { contactSchema, emailSchema, getDialString, listEmails } from './contact';

describe('emailSchema', () => {
  it.each([
    [' Sam@Example.COM ', 'sam@example.com'],
    ['\u202Asam@example.com\u202C', 'sam@example.com'],
    ['ｓａｍ＠example.com', 'sam@example.com'],
    ['zoe.o’brien+flat@example.co.uk', "zoe.o'brien+flat@example.co.uk"],
    ['smith&sons@example.com', 'smith&sons@example.com'],
    ['sam@example.xn--p1ai', 'sam@example.xn--p1ai'],
  ])('parses %j as %s', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  it.each([
    '',
    'sam',
    'sam@example',
    'sam@example,com',
    'sam@example.com.',
    'sam..carter@example.com',
    'sam carter@example.com',
    'sam@example.com, tom@example.com',
    'sam@example.com\r\nBcc: tom@example.com',
  ])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).error.issues[0].message).toBe(
      'Enter an email address such as name@example.com'
    );
  });

  it('rejects an address of more than 254 characters', () => {
    expect(emailSchema.safeParse('@example.com'.padStart(255, 'a')).success).toBe(false);
  });
});

describe('getDialString', () => {
  it.each([
    ['+1 555 010 0199', '+15550100199'],
    ['(555) 010-0199', '5550100199'],
    ['555.010.0199', '5550100199'],
    ['555\u2011010\u20130199', '5550100199'],
    ['030/901820', '030901820'],
    ['+44 (0)20 7946 0018', '+442079460018'],
    ['(+44) (0)20 7946 0018', '+442079460018'],
    ['0044 (0)20 7946 0018', '00442079460018'],
    ['555-0199 ext. 12', '5550199,12'],
    ['555-0199 x12', '5550199,12'],
  ])('for %j returns %s', (phone, expectedDialString) => {
    expect(getDialString(phone)).toBe(expectedDialString);
  });

  it.each([
    '',
    'none',
    '12',
    '+++',
    '555+0199',
    '+1 555 010 0199 / +1 555 010 0142',
    '555 010 0199 / 555 010 0142',
  ])('for %j returns null', (phone) => {
    expect(getDialString(phone)).toBeNull();
  });
});

describe('contactSchema', () => {
  const emptyContact = { name: '', phone: '', email: '' };

  it('accepts empty fields', () => {
    expect(contactSchema.parse({ name: ' ', phone: ' ', email: ' ' })).toEqual(emptyContact);
  });

  it('removes direction marks from a pasted phone number', () => {
    const contact = contactSchema.parse({ ...emptyContact, phone: '\u202D+1 555 010 0199\u202C' });

    expect(contact.phone).toBe('+1 555 010 0199');
  });

  it('rejects a phone number that cannot be dialled', () => {
    const { error } = contactSchema.safeParse({ ...emptyContact, phone: 'ask the agent' });

    expect(error.issues).toMatchObject([{ path: ['phone'] }]);
  });
});

describe('listEmails', () => {
  it.each([
    [
      ['a@example.com', '', 'b@example.com'],
      ['a@example.com', 'b@example.com'],
    ],
    [['a@example.com', 'a@example.com'], ['a@example.com']],
  ])('for %j returns %j', (emails, expectedEmails) => {
    const contacts = emails.map((email) => ({ email }));

    expect(listEmails(contacts)).toEqual(expectedEmails);
  });
});

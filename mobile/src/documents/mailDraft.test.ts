import { buildContact, buildLease } from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import { createMailDraft } from './mailDraft';

const tenants = [
  buildContact({ name: 'Ana', email: 'ana@example.com' }),
  buildContact({ name: 'Ben', email: '' }),
  buildContact({ name: 'Cy', email: 'cy@example.com' }),
];

function createTestDraft(overrides = {}) {
  return createMailDraft({
    lease: buildLease({ tenants }),
    documentName: 'Lease agreement',
    propertyName: 'Elm House',
    isDraft: false,
    ...overrides,
  });
}

describe('createMailDraft', () => {
  it('addresses every tenant who has an email', () => {
    expect(createTestDraft().recipients).toEqual(['ana@example.com', 'cy@example.com']);
  });

  it('greets every tenant', () => {
    expect(createTestDraft().body).toMatch(/^Hello Ana, Ben and Cy,\n/);
  });

  it('says in the subject that a document is a draft', () => {
    expect(createTestDraft({ isDraft: true }).subject).toBe('Draft lease agreement for Elm House');
  });

  it('keeps the subject on one line', () => {
    const { subject } = createTestDraft({ propertyName: 'Elm\r\nHouse' });

    expect(subject).toBe('Lease agreement for Elm House');
  });

  it.each([
    ['Sam Okafor', 'Kind regards,\nSam Okafor'],
    ['', 'Kind regards'],
  ])('closes for the landlord name %j with %j', (name, expectedClosing) => {
    const { body } = createTestDraft({ lease: buildLease({ landlord: buildContact({ name }) }) });

    expect(body.split('\n\n').at(-1)).toBe(expectedClosing);
  });
});

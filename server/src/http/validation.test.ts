import {
  buildContact,
  buildInspection,
  buildInspectionItem,
  buildItemPhoto,
  buildLease,
  buildProperty,
  buildSpace,
  buildTemplate,
  buildTerm,
} from '@doorsill/domain/src/testing/factories';
import { afterAll, describe, expect, it } from 'vitest';

import {
  createInspection,
  createProperty,
  createTemplate,
  putRecord,
  updateRecord,
} from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const server = await startTestServer();
const user = await createTestUser(server);
afterAll(server.close);

const buildList = (length, buildElement) => Array.from({ length }, () => buildElement());

it.each([
  ['a NUL character', 'name', 'properties', buildProperty({ name: 'Elm\0House' })],
  [
    'an unpaired surrogate',
    'terms.0.body',
    'templates',
    buildTemplate({ terms: [buildTerm({ body: '\uD83D' })] }),
  ],
  ['30 February', 'startDate', 'leases', buildLease({ startDate: '2027-02-30' })],
  ['the year 1899', 'startDate', 'leases', buildLease({ startDate: '1899-12-31' })],
  ['the year 2201', 'endDate', 'leases', buildLease({ endDate: '2201-01-01' })],
  ['an end before the start', 'endDate', 'leases', buildLease({ endDate: '2025-01-01' })],
  ['13 digits', 'rentAmount', 'leases', buildLease({ rentAmount: '9'.repeat(13) })],
  ['30 digits', 'depositAmount', 'leases', buildLease({ depositAmount: '9'.repeat(30) })],
  ['a negative amount', 'rentAmount', 'leases', buildLease({ rentAmount: '-1' })],
  ['a float', 'rentAmount', 'leases', buildLease({ rentAmount: 1250.5 })],
  ['7 tenants', 'tenants', 'leases', buildLease({ tenants: buildList(7, buildContact) })],
  ['500,000 tenants', 'tenants', 'leases', buildLease({ tenants: Array(500_000).fill({}) })],
  [
    'a 1 MB phone number',
    'landlord.phone',
    'leases',
    buildLease({ landlord: buildContact({ phone: `1${' '.repeat(1e6)}!` }) }),
  ],
  ['a null tenant', 'tenants.0', 'leases', buildLease({ tenants: [null] })],
  ['a null item', 'items.0', 'inspections', buildInspection({ items: [null] })],
  ['a string', 'items', 'inspections', buildInspection({ items: 'Kitchen' })],
  ['a negative number', 'baseVersion', 'properties', buildProperty({ baseVersion: -1 })],
  ['no value', 'clientId', 'properties', buildProperty({ clientId: undefined })],
])('returns 400 for %s and names %s', async (_description, path, type, fields) => {
  const response = await putRecord(user, type, fields).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual([path]);
});

describe.each([
  [
    'spaces',
    100,
    'properties',
    createProperty,
    (length) => ({ spaces: buildList(length, buildSpace) }),
  ],
  [
    'terms',
    100,
    'templates',
    createTemplate,
    (length) => ({ terms: buildList(length, buildTerm) }),
  ],
  [
    'items',
    100,
    'inspections',
    createInspection,
    (length) => ({ items: buildList(length, buildInspectionItem) }),
  ],
  [
    'items.0.photos',
    20,
    'inspections',
    createInspection,
    (length) => ({ items: [buildInspectionItem({ photos: buildList(length, buildItemPhoto) })] }),
  ],
])('%s, limited to %i,', (path, limit, type, createRecord, buildChanges) => {
  it('accepts a list at the limit', async () => {
    const response = await updateRecord(user, type, await createRecord(user), buildChanges(limit));

    expect(response.status).toBe(200);
  });

  it('rejects a longer list', async () => {
    const record = await createRecord(user);

    const response = await updateRecord(user, type, record, buildChanges(limit + 1)).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([path]);
  });
});

it('names the path and the value in the message, and gives user text in fieldErrors', async () => {
  const lease = buildLease({ tenants: [buildContact({ email: 'maya@' })] });

  const response = await putRecord(user, 'leases', lease);

  expect(response.body).toEqual({
    code: 'validation_failed',
    message: expect.stringContaining('tenants.0.email is invalid (received "maya@")'),
    fieldErrors: { 'tenants.0.email': 'Enter an email address such as name@example.com' },
  });
});

it('names the value of a field that fails a cross-field check', async () => {
  const response = await putRecord(user, 'leases', buildLease({ endDate: '2025-01-01' }));

  expect(response.body.message).toContain('endDate is invalid (received "2025-01-01")');
});

it('reports the first message of a field that has several', async () => {
  const response = await putRecord(user, 'leases', buildLease({ rentAmount: '-1' }));

  expect(response.body.fieldErrors).toEqual({ rentAmount: "Amount can't be negative" });
});

it('truncates a long value in the message', async () => {
  const response = await putRecord(user, 'properties', buildProperty({ name: 'x'.repeat(5000) }));

  expect(response.body.message).toContain(`"${'x'.repeat(60)}…"`);
});

it('returns 400 for an id that is not a UUID', async () => {
  const response = await user.api.delete('/leases/42').expect(400);

  expect(response.body.fieldErrors).toEqual({ id: 'Expected a UUID' });
});

import { describe, expect, it } from 'vitest';

import { buildContact, buildLease } from '../testing/factories';
import { leaseFieldsSchema } from './lease';

const EMPTY_CONTACT = { name: ' ', phone: '', email: '' };

function listIssuePaths(overrides) {
  const { error } = leaseFieldsSchema.safeParse(buildLease(overrides));
  return [...new Set(error?.issues.map(({ path }) => path.join('.')))];
}

describe('leaseFieldsSchema', () => {
  it('accepts a draft without landlord details, rent and deposit', () => {
    expect(
      listIssuePaths({ landlord: EMPTY_CONTACT, rentAmount: null, depositAmount: null })
    ).toEqual([]);
  });

  it.each(['2025-01-01', '2025-06-01'])(
    'rejects endDate %s for startDate 2025-06-01',
    (endDate) => {
      const { error } = leaseFieldsSchema.safeParse(
        buildLease({ startDate: '2025-06-01', endDate })
      );

      expect(error.issues).toMatchObject([
        { path: ['endDate'], message: 'End date must be after the start date' },
      ]);
    }
  );

  it('reports the date order together with the errors of other fields', () => {
    expect(listIssuePaths({ propertyId: '', endDate: '2020-01-01' })).toEqual([
      'propertyId',
      'endDate',
    ]);
  });

  it.each([
    ['startDate', { startDate: '2029-02-30' }],
    ['currency', { currency: 'ZZZ' }],
    ['rentAmount', { rentAmount: '-1' }],
    ['rentAmount', { rentAmount: 1250 }],
    ['depositAmount', { currency: 'JPY', depositAmount: '0.5' }],
    ['reminderDays', { reminderDays: 31 }],
    ['tenants.0.name', { tenants: [EMPTY_CONTACT] }],
    ['tenants.0', { tenants: [null] }],
  ])('reports only %s for %j', (expectedPath, overrides) => {
    expect(listIssuePaths(overrides)).toEqual([expectedPath]);
  });

  it('rejects a seventh tenant', () => {
    expect(listIssuePaths({ tenants: Array(7).fill(buildContact()) })).toEqual(['tenants']);
  });

  it('drops empty tenant rows', () => {
    const lease = leaseFieldsSchema.parse(buildLease({ tenants: [EMPTY_CONTACT, buildContact()] }));

    expect(lease.tenants).toEqual([buildContact()]);
  });

  it('reports a tenant error at its index in the input', () => {
    const tenants = [EMPTY_CONTACT, buildContact({ email: 'maya' })];

    expect(listIssuePaths({ tenants })).toEqual(['tenants.1.email']);
  });

  it('strips the fields that the server sets', () => {
    const lease = leaseFieldsSchema.parse(buildLease({ finalisedAt: '2027-01-01T00:00:00Z' }));

    expect(lease).not.toHaveProperty('finalisedAt');
  });

  it.each([[null], ['text'], [[]], [{}]])('rejects the body %j without throwing', (body) => {
    expect(leaseFieldsSchema.safeParse(body).success).toBe(false);
  });
});

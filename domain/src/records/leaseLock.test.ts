import { describe, expect, it } from 'vitest';

import { buildContact, buildLease, createTestId } from '../testing/factories';
import { listLockedFieldChanges } from './leaseLock';

const lease = buildLease({ rentAmount: '1250.50', depositAmount: null });

describe('listLockedFieldChanges', () => {
  it.each([
    ['propertyId', { propertyId: createTestId() }],
    ['templateId', { templateId: createTestId() }],
    ['landlord.name', { landlord: { ...lease.landlord, name: 'Other' } }],
    ['tenants', { tenants: [buildContact({ name: 'Other' })] }],
    ['startDate', { startDate: '2020-01-01' }],
    ['endDate', { endDate: '2040-01-01' }],
    ['rentAmount', { rentAmount: '1250.51' }],
    ['currency', { currency: 'EUR' }],
    ['rentFrequency', { rentFrequency: 'weekly' }],
    ['depositAmount', { depositAmount: '0' }],
  ])('reports a change of %s', (expectedPath, changes) => {
    expect(listLockedFieldChanges(lease, { ...lease, ...changes })).toEqual([expectedPath]);
  });

  it('reports an added tenant without a name', () => {
    const tenants = [...lease.tenants, buildContact({ name: '' })];

    expect(listLockedFieldChanges(lease, { ...lease, tenants })).toEqual(['tenants']);
  });

  it.each([
    ['new landlord contact details', { landlord: { ...lease.landlord, phone: '', email: '' } }],
    ['new tenant contact details', { tenants: [buildContact({ phone: '', email: '' })] }],
    ['a new reminderDays', { reminderDays: 90 }],
    ['a first terminationDate', { terminationDate: '2027-06-01' }],
    ['another spelling of the same amount', { rentAmount: '1250.5' }],
  ])('allows %s', (_description, changes) => {
    expect(listLockedFieldChanges(lease, { ...lease, ...changes })).toEqual([]);
  });

  it.each([null, '2027-06-02'])(
    'reports an existing terminationDate that becomes %s',
    (terminationDate) => {
      const terminatedLease = { ...lease, terminationDate: '2027-06-01' };

      expect(listLockedFieldChanges(terminatedLease, { ...lease, terminationDate })).toEqual([
        'terminationDate',
      ]);
    }
  );
});

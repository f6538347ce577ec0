import { describe, expect, it } from 'vitest';

import { buildLease, createTestId } from '../testing/factories';
import { listDueReminders } from './reminders';

const TODAY = '2028-01-01';

function buildExpiringLease(overrides = {}) {
  return buildLease({
    id: createTestId(),
    endDate: '2028-01-21',
    reminderDays: 30,
    finalisedAt: '2027-03-01T12:00:00Z',
    propertySnapshot: { name: 'Elm House', addressLines: [] },
    reminderSentAt: null,
    notifyEmail: 'office@example.com',
    ...overrides,
  });
}

describe('listDueReminders', () => {
  it('returns a mail to notifyEmail for a lease that ends in 20 days', () => {
    const lease = buildExpiringLease();

    expect(listDueReminders(TODAY, [lease])).toEqual([
      {
        leaseId: lease.id,
        recipient: 'office@example.com',
        property: lease.propertySnapshot,
        tenants: lease.tenants,
        endDate: '2028-01-21',
        daysLeft: 20,
      },
    ]);
  });

  it.each([
    [30, '2028-01-31'],
    [0, '2028-01-01'],
  ])('includes a lease with %i days left', (daysLeft, endDate) => {
    expect(listDueReminders(TODAY, [buildExpiringLease({ endDate })])).toMatchObject([
      { daysLeft },
    ]);
  });

  it.each([
    ['has 31 days left', { endDate: '2028-02-01' }],
    ['has expired', { endDate: '2027-12-31' }],
    ['is a draft', { finalisedAt: null }],
    ['is terminated', { terminationDate: '2027-12-01' }],
    ['has had its reminder', { reminderSentAt: '2027-12-22T08:00:00Z' }],
  ])('omits a lease that %s', (_description, overrides) => {
    expect(listDueReminders(TODAY, [buildExpiringLease(overrides)])).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';

import { getLeaseStatus } from './leaseStatus';

const LEASE = {
  finalisedAt: '2026-04-01T12:00:00Z',
  terminationDate: null,
  endDate: '2027-03-31',
  reminderDays: 30,
};

describe('getLeaseStatus for a lease that ends on 2027-03-31', () => {
  it.each([
    ['active', '2027-02-28', 30],
    ['expiring', '2027-03-01', 30],
    ['active', '2027-03-23', 7],
    ['expiring', '2027-03-24', 7],
    ['expiring', '2027-03-31', 30],
    ['expired', '2027-04-01', 30],
  ])('returns %s on %s with reminderDays %i', (expectedStatus, today, reminderDays) => {
    expect(getLeaseStatus({ ...LEASE, reminderDays }, today)).toBe(expectedStatus);
  });

  it('returns draft after endDate if the lease is not finalised', () => {
    expect(getLeaseStatus({ ...LEASE, finalisedAt: null }, '2027-04-01')).toBe('draft');
  });

  // The server's UTC date can be a day earlier than the phone's terminationDate.
  it.each(['2027-01-14', '2027-03-15', '2027-04-01'])(
    'returns terminated on %s with terminationDate 2027-01-15',
    (today) => {
      expect(getLeaseStatus({ ...LEASE, terminationDate: '2027-01-15' }, today)).toBe('terminated');
    }
  );
});

import { type CalendarDate, countDaysBetween } from '../values/calendarDate';
import type { Lease } from './lease';

export const LEASE_STATUSES = ['draft', 'active', 'expiring', 'expired', 'terminated'] as const;

export type LeaseStatus = (typeof LEASE_STATUSES)[number];

export const LEASE_STATUS_LABELS: Record<LeaseStatus, string> = {
  draft: 'Draft',
  active: 'Active',
  expiring: 'Expiring',
  expired: 'Expired',
  terminated: 'Terminated',
};

export function getLeaseStatus(
  lease: Pick<Lease, 'finalisedAt' | 'terminationDate' | 'endDate' | 'reminderDays'>,
  today: CalendarDate
): LeaseStatus {
  if (lease.finalisedAt === null) return 'draft';
  if (lease.terminationDate !== null) return 'terminated';
  if (today > lease.endDate) return 'expired';
  return countDaysBetween(today, lease.endDate) <= lease.reminderDays ? 'expiring' : 'active';
}

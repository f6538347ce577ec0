import { type CalendarDate, countDaysBetween } from '../values/calendarDate';
import type { Contact } from '../values/contact';
import type { Lease } from './lease';
import { getLeaseStatus } from './leaseStatus';
import type { PropertySnapshot } from './property';

export interface ReminderMail {
  leaseId: string;
  recipient: string;
  property: PropertySnapshot;
  tenants: Contact[];
  endDate: CalendarDate;
  daysLeft: number;
}

/** Returns one mail for each lease that is expiring on `today` and has had no reminder. */
export function listDueReminders(
  today: CalendarDate,
  leases: readonly (Lease & { notifyEmail: string })[]
): ReminderMail[] {
  return leases.flatMap((lease) => {
    const isDue = lease.reminderSentAt === null && getLeaseStatus(lease, today) === 'expiring';
    if (!isDue || lease.propertySnapshot === null) return [];
    return {
      leaseId: lease.id,
      recipient: lease.notifyEmail,
      property: lease.propertySnapshot,
      tenants: lease.tenants,
      endDate: lease.endDate,
      daysLeft: countDaysBetween(today, lease.endDate),
    };
  });
}

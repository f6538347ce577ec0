import { type CalendarDate, getUtcDate, listDueReminders } from '@doorsill/domain';
import { and, sql } from 'drizzle-orm';

import { getUser } from '../account/users';
import { type Database, runTransaction } from '../db/database';
import { matchOwnedRow } from '../db/ownedRows';
import { isAwaitingReminder, leases, reminderPeriod } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { isRecipientRejected } from '../mail/mailer';
import { renderReminderMail } from './reminderMail';

export function selectDueLeaseKeys(database: Database, today: CalendarDate) {
  return database
    .select({ ownerId: leases.ownerId, leaseId: leases.id })
    .from(leases)
    .where(and(isAwaitingReminder, sql`${reminderPeriod} @> ${today}::date`));
}

/**
 * Returns whether a mail was sent. The row lock makes a concurrent run wait and then find
 * `reminderSentAt` set. Locking the account too, to change `version`, would deadlock with a PUT.
 */
function sendReminder(
  { database, mailer }: Dependencies,
  { ownerId, leaseId }: { ownerId: string; leaseId: string },
  today: CalendarDate
): Promise<boolean> {
  const leaseFilter = matchOwnedRow(leases, ownerId, leaseId);
  return runTransaction(database, async (transaction) => {
    const [lease] = await transaction.select().from(leases).where(leaseFilter).for('no key update');
    if (!lease) return false;
    const { notifyEmail } = await getUser(transaction, ownerId);
    const [reminder] = listDueReminders(today, [{ ...lease, notifyEmail }]);
    if (!reminder) return false;

    await mailer.sendMail(renderReminderMail(reminder));
    await transaction
      .update(leases)
      .set({ reminderSentAt: sql`now()` })
      .where(leaseFilter);
    return true;
  });
}

/**
 * Mails each due reminder and returns the number sent. A failed one stays due and does not stop the
 * others. Throws at the end if a failure is worth a prompt retry, which a rejected address is not.
 */
export async function sendReminders(
  dependencies: Dependencies,
  today = getUtcDate(new Date())
): Promise<number> {
  const { database, logger } = dependencies;
  let sentCount = 0;
  let retryableCount = 0;
  for (const leaseKey of await selectDueLeaseKeys(database, today)) {
    try {
      if (await sendReminder(dependencies, leaseKey, today)) sentCount += 1;
    } catch (error) {
      logger.error({ err: error, ...leaseKey }, 'Reminder failed');
      if (!isRecipientRejected(error)) retryableCount += 1;
    }
  }
  logger.info({ today, sentCount }, 'Reminder run finished');
  if (retryableCount > 0) {
    throw new Error(`Reminders failed for ${retryableCount} of the due leases`);
  }
  return sentCount;
}

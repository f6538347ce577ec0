import { addCalendarDays, getUtcDate } from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { runTransaction } from '../db/database';
import { users } from '../db/schema';
import { createFinalisedLease, createLease, getSyncPage, updateRecord } from '../testing/requests';
import { startTestServer } from '../testing/testServer';
import { createTestEmail, createTestUser } from '../testing/testUser';
import { selectDueLeaseKeys, sendReminders } from './sendReminders';

const TODAY = getUtcDate(new Date());

const server = await startTestServer();
afterAll(server.close);

let user;
beforeEach(async () => {
  await server.database.delete(users);
  user = await createTestUser(server);
});

const buildPeriod = (daysLeft, reminderDays = 30) => ({
  startDate: '2020-01-01',
  endDate: addCalendarDays(TODAY, daysLeft),
  reminderDays,
});
const countMails = (recipient = user.email) => server.inbox.listMails(recipient).length;

it('marks an expiring lease as reminded without changing its version', async () => {
  const { version } = await createFinalisedLease(user, buildPeriod(20));

  await sendReminders(server, TODAY);

  expect((await getSyncPage(user)).leases).toMatchObject([
    { status: 'expiring', reminderSentAt: expect.any(String), version },
  ]);
});

it.each([
  { daysLeft: 31, reminderDays: 30, mailCount: 0 },
  { daysLeft: 30, reminderDays: 30, mailCount: 1 },
  { daysLeft: 0, reminderDays: 30, mailCount: 1 },
  { daysLeft: -1, reminderDays: 30, mailCount: 0 },
  { daysLeft: 8, reminderDays: 7, mailCount: 0 },
  { daysLeft: 90, reminderDays: 90, mailCount: 1 },
])(
  'sends $mailCount with $daysLeft days left and reminderDays $reminderDays',
  async ({ daysLeft, reminderDays, mailCount }) => {
    await createFinalisedLease(user, buildPeriod(daysLeft, reminderDays));

    await sendReminders(server, TODAY);

    expect(countMails()).toBe(mailCount);
  }
);

it('sends the mail to notifyEmail', async () => {
  const notifyEmail = createTestEmail();
  await user.api.patch('/me').send({ notifyEmail }).expect(200);
  await createFinalisedLease(user, buildPeriod(20));

  await sendReminders(server, TODAY);

  expect(server.inbox.listMails(notifyEmail)).toMatchObject([
    { subject: 'The lease for Elm House ends in 20 days' },
  ]);
});

it('sends nothing on a second run', async () => {
  await createFinalisedLease(user, buildPeriod(20));
  await sendReminders(server, TODAY);

  await sendReminders(server, TODAY);

  expect(countMails()).toBe(1);
});

it('sends one mail from two concurrent runs', async () => {
  await createFinalisedLease(user, buildPeriod(20));
  const instances = [server, await server.addInstance()];

  await Promise.all(instances.map((instance) => sendReminders(instance, TODAY)));

  expect(countMails()).toBe(1);
});

it('sends nothing for a draft', async () => {
  await createLease(user, buildPeriod(20));

  await sendReminders(server, TODAY);

  expect(countMails()).toBe(0);
});

it('sends nothing for a terminated lease', async () => {
  const lease = await createFinalisedLease(user, buildPeriod(20));
  await updateRecord(user, 'leases', lease, { terminationDate: TODAY }).expect(200);

  await sendReminders(server, TODAY);

  expect(countMails()).toBe(0);
});

it('sends the mail on the run after an SMTP failure', async () => {
  await createFinalisedLease(user, buildPeriod(20));
  server.inbox.setAvailable(false);
  await expect(sendReminders(server, TODAY)).rejects.toThrow('Reminders failed for 1');
  server.inbox.setAvailable(true);

  await sendReminders(server, TODAY);

  expect(countMails()).toBe(1);
});

it('mails the other leases when one address is rejected', async () => {
  const rejectedUser = await createTestUser(server);
  server.inbox.rejectedRecipients.add(rejectedUser.email);
  await createFinalisedLease(rejectedUser, buildPeriod(20));
  await createFinalisedLease(user, buildPeriod(20));

  await sendReminders(server, TODAY);

  expect(countMails()).toBe(1);
});

it('keeps both the reminder and an edit that arrives while the mail is sent', async () => {
  const lease = await createFinalisedLease(user, buildPeriod(20));
  let update;
  function sendMail(mail) {
    update = Promise.resolve(updateRecord(user, 'leases', lease, { reminderDays: 60 }));
    return server.mailer.sendMail(mail);
  }

  await sendReminders({ ...server, mailer: { sendMail } }, TODAY);
  await update;

  expect((await getSyncPage(user)).leases).toMatchObject([
    { reminderDays: 60, reminderSentAt: expect.any(String) },
  ]);
});

it('finds the due leases by an index condition on the date', async () => {
  const plan = await runTransaction(server.database, async (transaction) => {
    // The planner would otherwise scan this small table.
    await transaction.execute(sql`set local enable_seqscan = off`);
    return transaction.execute(sql`explain ${selectDueLeaseKeys(server.database, TODAY)}`);
  });

  expect(JSON.stringify(plan.rows)).toMatch(/leases_reminder_index.*Index Cond: \(daterange/);
});

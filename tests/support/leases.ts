import { addCalendarDays, getLocalDate, type LeaseFields } from '@doorsill/domain';
import { createFinalisedLease, createLease } from '@doorsill/server/src/testing/requests';
import type { TestUser } from '@doorsill/server/src/testing/testUser';

import { pressButton } from './actions';
import { renderApp } from './app';
import { createAccount } from './backend';

/** Returns the dates of a lease that ends `daysLeft` days from today. */
export function buildLeaseDates(daysLeft: number) {
  const endDate = addCalendarDays(getLocalDate(new Date()), daysLeft);
  return { startDate: addCalendarDays(endDate, -364), endDate };
}

/** Opens the app on a new phone, at the detail screen of the lease of `tenantName`. */
export async function openLease(account: TestUser, tenantName = 'Maya Chen') {
  const phone = await renderApp(account);
  await pressButton(new RegExp(`^${tenantName}`));
  return phone;
}

export async function openDraft(overrides: Partial<LeaseFields> = {}) {
  const account = await createAccount();
  const lease = await createLease(account, { ...buildLeaseDates(300), ...overrides });
  return { account, lease, phone: await openLease(account) };
}

export async function openFinalisedLease(overrides: Partial<LeaseFields> = {}) {
  const account = await createAccount();
  const lease = await createFinalisedLease(account, { ...buildLeaseDates(300), ...overrides });
  return { account, lease, phone: await openLease(account) };
}

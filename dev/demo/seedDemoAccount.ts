import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  type CalendarDate,
  DEFAULT_REMINDER_DAYS,
  type FinaliseResponse,
  getLocalDate,
  getTermEndDate,
  type Property,
} from '@doorsill/domain';
import { signInUser } from '@doorsill/server/src/auth/signIn';
import { type Database, runTransaction } from '@doorsill/server/src/db/database';

import { createFakeReceipt } from '../fakes/fakeReceipt';
import { type ApiClient, createApiClient } from './apiClient';
import { DEMO_LANDLORD, DEMO_PROPERTIES, type DemoLease, PET_FRIENDLY_TEMPLATE } from './demoData';
import { DEMO_EMAIL } from './demoEmail';
import { seedInspection } from './seedInspection';

function getRelativeDate(dayOffset: number): CalendarDate {
  return addCalendarDays(getLocalDate(new Date()), dayOffset);
}

async function seedLease(
  api: ApiClient,
  demoLease: DemoLease,
  property: Property,
  petTemplateId: string
): Promise<void> {
  const startDate = getRelativeDate(demoLease.startDayOffset);
  const endDate = getTermEndDate(startDate, 12);
  const { id: leaseId } = await api.saveRecord('leases', {
    propertyId: property.id,
    templateId: demoLease.allowsPets ? petTemplateId : null,
    landlord: DEMO_LANDLORD,
    tenants: demoLease.tenants,
    startDate,
    endDate,
    rentAmount: demoLease.rentAmount,
    currency: 'USD',
    rentFrequency: 'monthly',
    depositAmount: demoLease.depositAmount,
    reminderDays: DEFAULT_REMINDER_DAYS,
    terminationDate: null,
  });

  const yesterday = getRelativeDate(-1);
  const moveOutDate = endDate < yesterday ? endDate : yesterday;
  for (const inspection of demoLease.inspections ?? []) {
    const date = inspection.type === 'moveIn' ? startDate : moveOutDate;
    await seedInspection(api, inspection, { leaseId, spaces: property.spaces, date });
  }

  if (demoLease.isDraft) return;
  const response = await api.sendRequest('POST', `/leases/${leaseId}/finalise`);
  const { lease } = (await response.json()) as FinaliseResponse;
  if (demoLease.terminationDayOffset !== undefined) {
    const terminationDate = getRelativeDate(demoLease.terminationDayOffset);
    await api.saveRecord('leases', { ...lease, terminationDate });
  }
}

async function seedRecords(api: ApiClient, userId: string): Promise<void> {
  const receipt = createFakeReceipt({ purchaseId: randomUUID(), userId, productId: 'credits_10' });
  await api.sendRequest('POST', '/credits/purchase', { receipt });
  const petTemplate = await api.saveRecord('templates', PET_FRIENDLY_TEMPLATE);
  for (const { leases, ...propertyFields } of DEMO_PROPERTIES) {
    const property = await api.saveRecord('properties', propertyFields);
    for (const demoLease of leases) await seedLease(api, demoLease, property, petTemplate.id);
  }
}

/** Does nothing if the account exists. Writes through the API, so that every invariant holds. */
export async function seedDemoAccount(database: Database, apiUrl: string): Promise<void> {
  const { rowCount } = await database.$client.query('select from users where email = $1', [
    DEMO_EMAIL,
  ]);
  if (rowCount !== 0) return;

  const { token, user } = await runTransaction(database, (transaction) =>
    signInUser(transaction, DEMO_EMAIL)
  );
  const api = createApiClient(apiUrl, token);
  try {
    await seedRecords(api, user.id);
  } catch (error) {
    // The next start would otherwise skip the seed and keep a partial account.
    await api.sendRequest('DELETE', '/account');
    throw error;
  }
  await api.sendRequest('DELETE', '/auth/session');
}

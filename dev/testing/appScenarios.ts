import type { InspectionFields, LeaseFields } from '@doorsill/domain';
import {
  buildInspection,
  buildInspectionItem,
  buildLease,
  buildProperty,
} from '@doorsill/domain/src/testing/factories';

import type { TestApp } from './testApp';
import { waitUntil } from './waitUntil';

/** Saves a property and a draft of it, without syncing. */
export async function saveDraft(app: TestApp, overrides: Partial<LeaseFields> = {}) {
  const propertyId = await app.createRecord('properties', buildProperty());
  const leaseId = await app.createRecord('leases', buildLease({ ...overrides, propertyId }));
  return { propertyId, leaseId };
}

export async function saveSyncedDraft(app: TestApp, overrides: Partial<LeaseFields> = {}) {
  const draft = await saveDraft(app, overrides);
  await app.syncRecords();
  return draft;
}

/** Saves an inspection with one item, without syncing. Without a `leaseId`, saves a draft too. */
export async function saveInspection(app: TestApp, overrides: Partial<InspectionFields> = {}) {
  const leaseId = overrides.leaseId ?? (await saveDraft(app)).leaseId;
  const item = buildInspectionItem();
  const fields = buildInspection({ ...overrides, leaseId, items: [item] });
  return { leaseId, inspectionId: await app.createRecord('inspections', fields), itemId: item.id };
}

/** Syncs, and waits until every full-size file has been uploaded and deleted. */
export async function syncPhotos(app: TestApp): Promise<void> {
  const { photoStore, recordStore } = app.session;
  await app.syncRecords();
  await waitUntil(() => photoStore.getState().fullSizeIds.size === 0);
  await recordStore.waitForWrites();
}

export function waitForFailedUpload(app: TestApp, photoId: string): Promise<void> {
  return waitUntil(() => app.session.photoStore.getState().failedIds.has(photoId));
}

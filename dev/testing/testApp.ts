import { randomUUID } from 'node:crypto';

import type { FieldsByType, RecordType } from '@doorsill/domain';
import type { PhotoVariant } from '@doorsill/mobile/src/services/device/types';
import type { ItemReference } from '@doorsill/mobile/src/services/inspections/inspectionService';
import { startRuntime } from '@doorsill/mobile/src/services/runtime';
import type { Session } from '@doorsill/mobile/src/services/session/session';
import { findView } from '@doorsill/mobile/src/stores/recordViews';
import { listRejectedEntries } from '@doorsill/mobile/src/stores/unsyncedRecords';

import type { TestPhone } from './testPhone';

/** Runs the app's runtime on `phone` without React, with shorthands for what the screens do. */
export async function startTestApp(phone: TestPhone) {
  let runtime = await startRuntime(phone.services);

  function getSession(): Session {
    const { session } = runtime.auth.authStore.getState();
    if (!session) throw new Error('session is null');
    return session;
  }

  function findRecord<Type extends RecordType>(type: Type, id: string) {
    return findView(getSession().recordStore.getState(), type, id);
  }

  function listRejections() {
    return listRejectedEntries(getSession().recordStore.getState());
  }

  function getRejection(id: string) {
    const entry = listRejections().find((rejected) => rejected.id === id);
    if (!entry) throw new Error(`Record ${id} is not rejected`);
    return entry;
  }

  async function createRecord<Type extends RecordType>(type: Type, fields: FieldsByType[Type]) {
    const id: string = randomUUID();
    await getSession().records.saveRecord(type, id, fields);
    return id;
  }

  function editRecord<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<FieldsByType[Type]>
  ): Promise<void> {
    return getSession().records.updateRecord(type, id, () => changes);
  }

  /** Resolves with the id of the new photo. */
  async function takePhoto(item: ItemReference): Promise<string> {
    const { failedCount } = await getSession().captures.capturePhotos({
      ...item,
      source: 'camera',
    });
    const inspection = findRecord('inspections', item.inspectionId);
    const photo = inspection?.items.find(({ id }) => id === item.itemId)?.photos.at(-1);
    if (!photo || failedCount > 0) throw new Error(`No photo was added to itemId ${item.itemId}`);
    return photo.id;
  }

  /** Does not wait for the launch's sync. */
  async function restartRuntime(): Promise<void> {
    await runtime.stopRuntime();
    runtime = await startRuntime(phone.services);
  }

  return {
    phone,
    get runtime() {
      return runtime;
    },
    get session() {
      return getSession();
    },
    findRecord,
    listRejections,
    getRejection,
    createRecord,
    editRecord,
    takePhoto,
    restartRuntime,
    syncRecords: () => getSession().sync.syncNow(),
    keepCopy: (id: string) => getSession().rejections.keepLocalCopy(getRejection(id)),
    discardCopy: (id: string) => getSession().rejections.discardLocalCopy(getRejection(id)),
    listPhotoFiles: (variant: PhotoVariant) => getSession().photoFiles.listPhotoIds(variant),
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

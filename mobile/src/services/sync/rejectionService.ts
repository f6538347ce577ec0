import { type FieldsByType, listPhotoIds, type RecordType } from '@doorsill/domain';

import {
  type Change,
  createEntryChange,
  getEntry,
  hasType,
  isUnsynced,
  type RecordState,
  type UnsyncedEntry,
} from '../../stores/recordState';
import type { SessionContext } from '../session/sessionContext';
import { createLocalCopy } from './localCopy';
import { getKeepMethod, listDependentEntries, listDiscardedEntries } from './rejections';
import type { SyncService } from './syncService';

/** The field by which a child refers to a record of each type. */
const REFERENCE_FIELDS: Record<RecordType, string> = {
  properties: 'propertyId',
  templates: 'templateId',
  leases: 'leaseId',
  inspections: 'inspectionId',
};

function queueFields(entry: UnsyncedEntry, fields: FieldsByType[RecordType], baseVersion: number) {
  return createEntryChange({ ...entry, local: createLocalCopy(entry.type, fields, baseVersion) });
}

/** Carries out the user's choice for a record that is marked "Couldn't sync". */
export function createRejectionService(context: SessionContext, sync: SyncService) {
  const { recordStore, photoStore, services } = context;

  /** Returns the local fields without the photos that another phone has deleted. */
  function getKeptFields(state: RecordState, entry: UnsyncedEntry): FieldsByType[RecordType] {
    if (!hasType(entry, 'inspections')) return entry.local.fields;
    const serverPhotoIds = entry.server ? listPhotoIds(entry.server) : [];
    const { fullSizeIds } = photoStore.getState();
    const items = entry.local.fields.items.map((item) => ({
      ...item,
      photos: item.photos.filter(({ id }) => fullSizeIds.has(id) || serverPhotoIds.includes(id)),
    }));
    return { ...entry.local.fields, items };
  }

  function listSaveAsNewChanges(state: RecordState, entry: UnsyncedEntry): Change[] {
    const id = services.random.createUuid();
    // A lease is kept as a draft, and a draft cannot be terminated.
    const fields = hasType(entry, 'leases')
      ? { ...entry.local.fields, terminationDate: null }
      : getKeptFields(state, entry);
    const childChanges = listDependentEntries(state, entry).map((child) => {
      const childFields = { ...child.local.fields, [REFERENCE_FIELDS[entry.type]]: id };
      return queueFields(child, childFields, child.local.baseVersion);
    });
    return [
      queueFields({ ...entry, id, server: null, wasSent: false }, fields, 0),
      ...childChanges,
      createEntryChange({ ...entry, local: null }),
    ];
  }

  async function resolveRejection(
    { type, id }: UnsyncedEntry,
    listChanges: (state: RecordState, entry: UnsyncedEntry) => Change[]
  ): Promise<void> {
    await recordStore.commitChanges((state) => {
      const entry = getEntry(state, type, id);
      return isUnsynced(entry) ? listChanges(state, entry) : [];
    });
    sync.syncAfterEdit();
  }

  /** Overwrites only the server version in `displayedEntry`; a later one conflicts again. */
  function keepLocalCopy(displayedEntry: UnsyncedEntry): Promise<void> {
    return resolveRejection(displayedEntry, (state, entry) => {
      const method = getKeepMethod(entry);
      if (method === 'saveAsNew') return listSaveAsNewChanges(state, entry);
      const overwrittenRecord = method === 'overwrite' ? displayedEntry.server : null;
      const baseVersion = overwrittenRecord?.version ?? entry.local.baseVersion;
      return [queueFields(entry, getKeptFields(state, entry), baseVersion)];
    });
  }

  function discardLocalCopy(displayedEntry: UnsyncedEntry): Promise<void> {
    return resolveRejection(displayedEntry, (state, entry) =>
      listDiscardedEntries(state, entry).map((discarded) =>
        createEntryChange({ ...discarded, local: null })
      )
    );
  }

  return { keepLocalCopy, discardLocalCopy };
}

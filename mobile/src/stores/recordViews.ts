import {
  type FieldsByType,
  type InspectionType,
  type Lease,
  type LeaseFields,
  type LeaseServerFields,
  listLockedFieldChanges,
  type RecordMetadata,
  type RecordsByType,
  type RecordType,
} from '@doorsill/domain';

import { getEntries, type RecordEntry, type RecordState } from './recordState';

export type SyncState = 'synced' | 'queued' | 'rejected';

/** A record as the screens show it. Its `version` is the `baseVersion` of the next edit. */
export type RecordView<Type extends RecordType> = RecordsByType[Type] & { syncState: SyncState };

const DRAFT_SERVER_FIELDS: LeaseServerFields = {
  finalisedAt: null,
  creditTxnId: null,
  templateSnapshot: null,
  propertySnapshot: null,
  reminderSentAt: null,
};

/** True if another phone finalised the lease first, so that `local` can never take effect. */
export function changesLockedFields(local: LeaseFields, server: Lease | null): boolean {
  return !!server?.finalisedAt && listLockedFieldChanges(server, local).length > 0;
}

function combineLeaseCopies(local: LeaseFields & RecordMetadata, server: Lease | null): Lease {
  if (server && changesLockedFields(local, server)) return server;
  return { ...DRAFT_SERVER_FIELDS, ...server, ...local };
}

const COPY_COMBINERS: {
  [Type in RecordType]: (
    local: FieldsByType[Type] & RecordMetadata,
    server: RecordsByType[Type] | null
  ) => RecordsByType[Type];
} = {
  properties: (local) => local,
  templates: (local) => local,
  leases: combineLeaseCopies,
  inspections: (local) => local,
};

export function createView<Type extends RecordType>(entry: RecordEntry<Type>): RecordView<Type> {
  const { type, id, server, local } = entry;
  if (!local) {
    if (!server) throw new Error(`${type} has no record with id ${id}`);
    return { ...server, syncState: 'synced' };
  }
  const metadata: RecordMetadata = {
    id,
    version: local.baseVersion,
    lastClientId: null,
    createdAt: server?.createdAt ?? local.savedAt,
    updatedAt: local.savedAt,
  };
  const record = COPY_COMBINERS[type]({ ...local.fields, ...metadata }, server);
  return { ...record, syncState: local.rejection ? 'rejected' : 'queued' };
}

export function findView<Type extends RecordType>(
  state: RecordState,
  type: Type,
  id: string | null
): RecordView<Type> | undefined {
  const entry = id === null ? undefined : getEntries(state, type)[id];
  return entry && createView(entry);
}

/** A lease can have two inspections of one type while one of them is rejected. */
export function listLeaseInspections(
  { inspections }: Pick<RecordState, 'inspections'>,
  leaseId: string
): RecordView<'inspections'>[] {
  return Object.values(inspections)
    .map(createView)
    .filter((inspection) => inspection.leaseId === leaseId);
}

/** Returns the inspection of `type`, preferring one that the server has not rejected. */
export function findInspection(inspections: RecordView<'inspections'>[], type: InspectionType) {
  const candidates = inspections.filter((inspection) => inspection.type === type);
  return candidates.find(({ syncState }) => syncState !== 'rejected') ?? candidates[0];
}

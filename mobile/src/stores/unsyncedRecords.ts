import { RECORD_TYPES, type RecordType } from '@doorsill/domain';

import {
  getEntries,
  hasType,
  isUnsynced,
  type RecordState,
  type UnsyncedEntry,
} from './recordState';

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** Returns the entries that have a local copy, in the order of `RECORD_TYPES`. */
export function listUnsyncedEntries(state: RecordState): UnsyncedEntry[] {
  return RECORD_TYPES.flatMap((type) => Object.values(getEntries(state, type)).filter(isUnsynced));
}

export function listQueuedEntries(state: RecordState): UnsyncedEntry[] {
  return listUnsyncedEntries(state).filter(({ local }) => local.rejection === null);
}

export function listRejectedEntries(state: RecordState): UnsyncedEntry[] {
  return listUnsyncedEntries(state).filter(({ local }) => local.rejection !== null);
}

/** Returns the records that the server must have before it accepts the local copy of `entry`. */
export function listParents(entry: UnsyncedEntry): RecordReference[] {
  if (hasType(entry, 'inspections')) return [{ type: 'leases', id: entry.local.fields.leaseId }];
  if (!hasType(entry, 'leases')) return [];
  const { propertyId, templateId } = entry.local.fields;
  const property: RecordReference = { type: 'properties', id: propertyId };
  const usesTemplate = templateId !== null && !entry.server?.finalisedAt;
  return usesTemplate ? [property, { type: 'templates', id: templateId }] : [property];
}

export function isChildOf(entry: UnsyncedEntry, parent: RecordReference): boolean {
  return listParents(entry).some(({ type, id }) => type === parent.type && id === parent.id);
}

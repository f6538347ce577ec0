import type { Tombstone } from '@doorsill/domain';
import { and, eq } from 'drizzle-orm';

import { matchOwnedRow } from './ownedRows';
import { tombstones } from './schema';
import type { WriteContext } from './writeTransaction';

/** An id that already has a tombstone keeps it. */
export async function writeTombstones(
  { transaction, ownerId, version }: WriteContext,
  recordType: Tombstone['recordType'],
  ids: readonly string[]
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .insert(tombstones)
    .values(ids.map((id) => ({ ownerId, recordType, id, version })))
    .onConflictDoNothing();
}

function matchTombstone(ownerId: string, recordType: Tombstone['recordType'], id: string) {
  return and(matchOwnedRow(tombstones, ownerId, id), eq(tombstones.recordType, recordType));
}

export async function hasTombstone(
  { transaction, ownerId }: WriteContext,
  recordType: Tombstone['recordType'],
  id: string
): Promise<boolean> {
  return (await transaction.$count(tombstones, matchTombstone(ownerId, recordType, id))) > 0;
}

export async function deleteTombstone(
  { transaction, ownerId }: WriteContext,
  recordType: Tombstone['recordType'],
  id: string
): Promise<void> {
  await transaction.delete(tombstones).where(matchTombstone(ownerId, recordType, id));
}

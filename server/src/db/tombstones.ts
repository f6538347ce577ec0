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

export async function hasTombstone(
  { transaction, ownerId }: WriteContext,
  recordType: Tombstone['recordType'],
  id: string
): Promise<boolean> {
  const filter = and(matchOwnedRow(tombstones, ownerId, id), eq(tombstones.recordType, recordType));
  return (await transaction.$count(tombstones, filter)) > 0;
}

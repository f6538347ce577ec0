import { and, eq } from 'drizzle-orm';

import { inspections } from '../db/schema';
import { writeTombstones } from '../db/tombstones';
import type { WriteContext } from '../db/writeTransaction';
import { deletePhotos } from '../photos/deletePhotos';

function matchLease(ownerId: string, leaseId: string) {
  return and(eq(inspections.ownerId, ownerId), eq(inspections.leaseId, leaseId));
}

export function listLeaseInspections({ transaction, ownerId }: WriteContext, leaseId: string) {
  return transaction
    .select({ id: inspections.id, type: inspections.type, status: inspections.status })
    .from(inspections)
    .where(matchLease(ownerId, leaseId));
}

export async function deleteLeaseInspections(
  context: WriteContext,
  leaseId: string
): Promise<void> {
  const inspectionIds = (await listLeaseInspections(context, leaseId)).map(({ id }) => id);
  await deletePhotos(context, inspectionIds);
  await context.transaction.delete(inspections).where(matchLease(context.ownerId, leaseId));
  await writeTombstones(context, 'inspections', inspectionIds);
}

import {
  getLeaseStatus,
  getUtcDate,
  type Lease,
  type RecordsByType,
  type RecordType,
} from '@doorsill/domain';
import { getTableColumns, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { matchOwnedRow } from '../db/ownedRows';
import { inspections, leases, properties, templates } from '../db/schema';
import { hasTombstone } from '../db/tombstones';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';

export const RECORD_TABLES = { properties, templates, leases, inspections };

function omitInternalColumns<Columns extends { ownerId: unknown; byteCount: unknown }>(
  columns: Columns
) {
  const { ownerId, byteCount, ...recordColumns } = columns;
  return recordColumns;
}

const RECORD_COLUMNS = {
  properties: omitInternalColumns(getTableColumns(properties)),
  templates: omitInternalColumns(getTableColumns(templates)),
  leases: omitInternalColumns(getTableColumns(leases)),
  inspections: omitInternalColumns(getTableColumns(inspections)),
};

function addStatus(lease: Lease) {
  return { ...lease, status: getLeaseStatus(lease, getUtcDate(new Date())) };
}

const RECORD_QUERIES: {
  [Type in RecordType]: (transaction: Transaction, filter?: SQL) => Promise<RecordsByType[Type][]>;
} = {
  properties: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.properties).from(properties).where(filter),
  templates: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.templates).from(templates).where(filter),
  leases: async (transaction, filter) =>
    (await transaction.select(RECORD_COLUMNS.leases).from(leases).where(filter)).map(addStatus),
  inspections: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.inspections).from(inspections).where(filter),
};

/** Returns the rows that match `filter` as the API represents them. */
export function selectRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  filter: SQL | undefined
): Promise<RecordsByType[Type][]> {
  return RECORD_QUERIES[type](transaction, filter);
}

export async function findRecord<Type extends RecordType>(
  { transaction, ownerId }: WriteContext,
  type: Type,
  id: string
): Promise<RecordsByType[Type] | undefined> {
  const filter = matchOwnedRow(RECORD_TABLES[type], ownerId, id);
  const [record] = await selectRecords(transaction, type, filter);
  return record;
}

/** Returns the record that another record refers to, or throws `reference_not_found`. */
export async function getReferencedRecord<Type extends RecordType>(
  context: WriteContext,
  type: Type,
  id: string
): Promise<RecordsByType[Type]> {
  const record = await findRecord(context, type, id);
  if (!record) throw new ApiError('reference_not_found', `Record ${type}/${id} does not exist`);
  return record;
}

export async function assertNotDeleted(
  context: WriteContext,
  type: RecordType,
  id: string
): Promise<void> {
  if (await hasTombstone(context, type, id)) {
    throw new ApiError('record_deleted', `Record ${type}/${id} was deleted`);
  }
}

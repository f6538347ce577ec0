import { getLeaseStatus, getUtcDate, type RecordsByType, type RecordType } from '@doorsill/domain';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { matchOwnedRow } from '../db/ownedRows';
import { inspections, leases, properties, templates } from '../db/schema';
import { hasTombstone } from '../db/tombstones';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { memoise } from '../memoise';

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

/** The methods that every Drizzle select of `Row` has. */
interface Query<Row> {
  execute(placeholderValues?: Record<string, unknown>): Promise<Row[]>;
  prepare(name: string): Omit<Query<Row>, 'prepare'>;
}

const RECORD_QUERIES: {
  [Type in RecordType]: (transaction: Transaction, filter?: SQL) => Query<RecordsByType[Type]>;
} = {
  properties: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.properties).from(properties).where(filter),
  templates: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.templates).from(templates).where(filter),
  leases: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.leases).from(leases).where(filter),
  inspections: (transaction, filter) =>
    transaction.select(RECORD_COLUMNS.inspections).from(inspections).where(filter),
};

/** Every write looks up several records, and building the SQL takes longer than running it. */
function createLookup<Type extends RecordType>(type: Type) {
  const table = RECORD_TABLES[type];
  const filter = matchOwnedRow(table, sql.placeholder('ownerId'), sql.placeholder('id'));
  return memoise((transaction: Transaction) =>
    RECORD_QUERIES[type](transaction, filter).prepare(`find_${type}`)
  );
}

const RECORD_LOOKUPS: { [Type in RecordType]: ReturnType<typeof createLookup<Type>> } = {
  properties: createLookup('properties'),
  templates: createLookup('templates'),
  leases: createLookup('leases'),
  inspections: createLookup('inspections'),
};

function addLeaseStatus<Row extends RecordsByType[RecordType]>(row: Row): Row {
  if (!('finalisedAt' in row)) return row;
  return { ...row, status: getLeaseStatus(row, getUtcDate(new Date())) };
}

/** Returns the rows that match `filter` as the API represents them. */
export async function selectRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  filter: SQL | undefined
): Promise<RecordsByType[Type][]> {
  return (await RECORD_QUERIES[type](transaction, filter).execute()).map(addLeaseStatus);
}

export async function findRecord<Type extends RecordType>(
  { transaction, ownerId }: WriteContext,
  type: Type,
  id: string
): Promise<RecordsByType[Type] | undefined> {
  const [row] = await RECORD_LOOKUPS[type](transaction).execute({ ownerId, id });
  return row && addLeaseStatus(row);
}

/** Returns a record that must exist, or throws `reference_not_found`. */
export async function getRecord<Type extends RecordType>(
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

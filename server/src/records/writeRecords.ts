import type { FieldsByType, RecordsByType, RecordType, WriteMetadata } from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { matchOwnedRow } from '../db/ownedRows';
import { writeTombstones } from '../db/tombstones';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { assertNotDeleted, findRecord, getRecord, RECORD_TABLES } from './readRecords';

/** The rules of one record type. A hook throws to reject the write, and updates dependent rows. */
export interface RecordRules<Type extends RecordType> {
  type: Type;
  beforeCreate?(context: WriteContext, fields: FieldsByType[Type]): Promise<void>;
  beforeUpdate?(
    context: WriteContext,
    stored: RecordsByType[Type],
    fields: FieldsByType[Type]
  ): Promise<void>;
  beforeDelete(context: WriteContext, stored: RecordsByType[Type]): Promise<void>;
}

interface RecordWrite<Type extends RecordType> extends WriteMetadata {
  id: string;
  fields: FieldsByType[Type];
}

/** Writes only `changes`: the reminder job sets `reminderSentAt` without the account's lock. */
export async function updateRecord<Type extends RecordType>(
  context: WriteContext,
  type: Type,
  id: string,
  changes: FieldsByType[Type] | Partial<RecordsByType[Type]>,
  lastClientId: string | null
): Promise<RecordsByType[Type]> {
  const { transaction, ownerId, version } = context;
  await transaction
    .update<PgTable>(RECORD_TABLES[type])
    .set({ ...changes, version, lastClientId, updatedAt: sql`now()` })
    .where(matchOwnedRow(RECORD_TABLES[type], ownerId, id));
  return getRecord(context, type, id);
}

async function createRecord<Type extends RecordType>(
  context: WriteContext,
  rules: RecordRules<Type>,
  { id, fields, clientId }: RecordWrite<Type>
): Promise<RecordsByType[Type]> {
  const { transaction, ownerId, version } = context;
  await assertNotDeleted(context, rules.type, id);
  await rules.beforeCreate?.(context, fields);
  await transaction
    .insert<PgTable>(RECORD_TABLES[rules.type])
    .values({ ...fields, ownerId, id, version, lastClientId: clientId });
  return getRecord(context, rules.type, id);
}

export async function saveRecord<Type extends RecordType>(
  context: WriteContext,
  rules: RecordRules<Type>,
  write: RecordWrite<Type>
): Promise<RecordsByType[Type]> {
  const { id, fields, baseVersion, clientId } = write;
  const stored = await findRecord(context, rules.type, id);
  // Any baseVersion creates an unknown id, so a phone can resend a record that a backup lacked.
  if (!stored) return createRecord(context, rules, write);

  if (baseVersion !== stored.version) {
    const message = `baseVersion ${baseVersion} differs from the stored version ${stored.version}`;
    throw new ApiError('version_conflict', message, { record: stored });
  }
  await rules.beforeUpdate?.(context, stored, fields);
  return updateRecord(context, rules.type, id, fields, clientId);
}

/** An unknown id gets a tombstone too, so that a delayed PUT cannot create the record. */
export async function deleteRecord<Type extends RecordType>(
  context: WriteContext,
  rules: RecordRules<Type>,
  id: string
): Promise<void> {
  const table = RECORD_TABLES[rules.type];
  const stored = await findRecord(context, rules.type, id);
  if (stored) {
    await rules.beforeDelete(context, stored);
    await context.transaction.delete(table).where(matchOwnedRow(table, context.ownerId, id));
  }
  await writeTombstones(context, rules.type, [id]);
}

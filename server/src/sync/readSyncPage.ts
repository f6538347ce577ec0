import type { RecordType, SyncPage } from '@doorsill/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { getUserRow } from '../account/users';
import { serialiseCreditTxn } from '../credits/ledger';
import { runTransaction, type Transaction } from '../db/database';
import { creditTxns, photos, tombstones } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { serialisePhoto } from '../photos/photoLinks';
import { RECORD_TABLES, selectRecords } from '../records/readRecords';

/** A page ends with the version at which it reaches either limit. */
export const PAGE_LIMITS = { rowCount: 500, byteCount: 1_000_000 };

const EMPTY_PAGE: Omit<SyncPage, 'cursor'> = {
  hasMore: false,
  properties: [],
  templates: [],
  leases: [],
  inspections: [],
  photos: [],
  creditTxns: [],
  tombstones: [],
};

const SYNCED_TABLES = [...Object.values(RECORD_TABLES), photos, creditTxns, tombstones];

type SyncedTable = (typeof SYNCED_TABLES)[number];

/** Returns undefined if all changes after `since` are below the limits. */
async function findLastPageVersion(transaction: Transaction, ownerId: string, since: number) {
  const changeQueries = SYNCED_TABLES.map(
    (table) => sql`(
      select version, ${'byteCount' in table ? table.byteCount : sql`0`} as byte_count
      from ${table} where owner_id = ${ownerId} and version > ${since}
      order by version limit ${PAGE_LIMITS.rowCount}
    )`
  );
  const { rows } = await transaction.execute<{ version: string }>(sql`
    with changes as (${sql.join(changeQueries, sql` union all `)}),
    running_totals as (
      select version,
        count(*) over (order by version) as row_count,
        sum(byte_count) over (order by version) as byte_count
      from changes
    )
    select version from running_totals
    where row_count >= ${PAGE_LIMITS.rowCount} or byte_count >= ${PAGE_LIMITS.byteCount}
    order by version limit 1
  `);
  return rows[0] && Number(rows[0].version);
}

/** Returns every row of the account with `since < version <= cursor`, from one snapshot. */
export function readSyncPage(
  { config, database }: Dependencies,
  ownerId: string,
  clientCursor: number
): Promise<SyncPage> {
  async function readPage(transaction: Transaction): Promise<SyncPage> {
    const { syncVersion } = await getUserRow(transaction, ownerId);
    if (clientCursor === syncVersion) return { ...EMPTY_PAGE, cursor: syncVersion };
    // Only a restore from a backup puts a client ahead of the server. Such a client starts over.
    const since = clientCursor > syncVersion ? 0 : clientCursor;
    const cursor = (await findLastPageVersion(transaction, ownerId, since)) ?? syncVersion;

    const matchPage = (table: SyncedTable) =>
      and(eq(table.ownerId, ownerId), gt(table.version, since), lte(table.version, cursor));
    const selectPageRecords = <Type extends RecordType>(type: Type) =>
      selectRecords(transaction, type, matchPage(RECORD_TABLES[type]));
    const photoRows = await transaction.select().from(photos).where(matchPage(photos));
    const creditTxnRows = await transaction
      .select()
      .from(creditTxns)
      .where(matchPage(creditTxns))
      .orderBy(creditTxns.version);

    return {
      cursor,
      hasMore: cursor < syncVersion,
      properties: await selectPageRecords('properties'),
      templates: await selectPageRecords('templates'),
      leases: await selectPageRecords('leases'),
      inspections: await selectPageRecords('inspections'),
      photos: photoRows.map((row) => serialisePhoto(row, config.publicUrl)),
      creditTxns: creditTxnRows.map(serialiseCreditTxn),
      tombstones: await transaction
        .select({
          recordType: tombstones.recordType,
          id: tombstones.id,
          version: tombstones.version,
        })
        .from(tombstones)
        .where(matchPage(tombstones)),
    };
  }
  return runTransaction(database, readPage, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

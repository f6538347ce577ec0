import { and, eq, type Placeholder } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Clients generate ids, so an id is unique only together with its `ownerId`. */
export function matchOwnedRow(
  table: { ownerId: PgColumn; id: PgColumn },
  ownerId: string | Placeholder,
  id: string | Placeholder
) {
  return and(eq(table.ownerId, ownerId), eq(table.id, id));
}

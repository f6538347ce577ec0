import { z } from 'zod';

export const idSchema = z.guid('Expected a UUID').toLowerCase();

export const orderSchema = z.int().min(0);

export const versionSchema = z.int().min(0);

/** The fields that the server sets on every synced record. */
export interface RecordMetadata {
  id: string;
  /** The account's sync version at the record's last write. */
  version: number;
  /** The installation that made the last write; null if the server made it. */
  lastClientId: string | null;
  createdAt: string;
  updatedAt: string;
}

export function hasUniqueIds(elements: readonly { id: string }[]): boolean {
  return new Set(elements.map(({ id }) => id)).size === elements.length;
}

/** Returns a schema for a list with unique ids. Its output is sorted by `order`. */
export function createOrderedListSchema<Element extends { id: string; order: number }>(
  elementSchema: z.ZodType<Element, Element>,
  maxCount: number
) {
  return z
    .array(elementSchema)
    .max(maxCount, `Use at most ${maxCount}`)
    .refine(hasUniqueIds, 'Each id must be unique')
    .overwrite((elements) => [...elements].sort((first, second) => first.order - second.order));
}

/** Sets each element's `order` to its index. */
export function assignOrder<Element extends object>(elements: readonly Element[]) {
  return elements.map((element, index) => ({ ...element, order: index }));
}

/** Returns a zod `when` predicate that runs a cross-field check once `fieldNames` are valid. */
export function requireValidFields(...fieldNames: string[]) {
  return ({ issues }: z.core.ParsePayload) =>
    issues.every(({ path = [] }) => path.length > 0 && !fieldNames.includes(String(path[0])));
}

import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../values/text';
import { createOrderedListSchema, type RecordMetadata } from './record';
import { spaceSchema } from './space';

export const PROPERTY_TYPES = ['studio', 'apartment', 'house', 'other'] as const;

export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const PROPERTY_TYPE_LABELS: Record<PropertyType, string> = {
  studio: 'Studio',
  apartment: 'Apartment',
  house: 'House',
  other: 'Other',
};

export const propertyFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1, 'Enter a name for the property'),
  addressLines: z
    .array(createTextSchema(LIMITS.addressLineLength))
    .max(LIMITS.unfilteredListLength)
    .overwrite((lines) => lines.filter((line) => line !== ''))
    .max(LIMITS.addressLineCount, `Use at most ${LIMITS.addressLineCount} address lines`),
  type: z.enum(PROPERTY_TYPES),
  notes: createTextSchema(LIMITS.notesLength),
  spaces: createOrderedListSchema(spaceSchema, LIMITS.spaceCount),
});

export type PropertyFields = z.infer<typeof propertyFieldsSchema>;
export type Property = PropertyFields & RecordMetadata;
export type PropertySnapshot = Pick<PropertyFields, 'name' | 'addressLines'>;

/** Joins `addressLines` with commas, without doubling a comma that ends a line. */
export function formatAddress(addressLines: readonly string[]): string {
  return addressLines.map((line) => line.replace(/[\s,]+$/, '')).join(', ');
}

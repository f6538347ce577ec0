import { z } from 'zod';

import { LIMITS } from '../limits';
import { calendarDateSchema } from '../values/calendarDate';
import { offsetTimestampSchema } from '../values/offsetTimestamp';
import { createTextSchema } from '../values/text';
import { itemPhotoSchema } from './photo';
import {
  createOrderedListSchema,
  hasUniqueIds,
  idSchema,
  orderSchema,
  type RecordMetadata,
} from './record';
import { spaceLabelSchema } from './space';

export const INSPECTION_TYPES = ['moveIn', 'moveOut'] as const;
/** Ordered from best to worst. */
export const CONDITIONS = ['good', 'fair', 'poor', 'damaged'] as const;

export type InspectionType = (typeof INSPECTION_TYPES)[number];
export type Condition = (typeof CONDITIONS)[number];

export const INSPECTION_TYPE_LABELS: Record<InspectionType, string> = {
  moveIn: 'Move-in',
  moveOut: 'Move-out',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  damaged: 'Damaged',
};

const inspectionItemSchema = z.object({
  id: idSchema,
  /** Null for a space that was added during the inspection. */
  spaceId: idSchema.nullable(),
  spaceLabel: spaceLabelSchema,
  order: orderSchema,
  condition: z.enum(CONDITIONS).nullable(),
  comment: createTextSchema(LIMITS.commentLength),
  photos: z
    .array(itemPhotoSchema)
    .max(LIMITS.photosPerItem, `A space has at most ${LIMITS.photosPerItem} photos`),
});

export const inspectionFieldsSchema = z
  .object({
    leaseId: idSchema,
    type: z.enum(INSPECTION_TYPES),
    date: calendarDateSchema,
    status: z.enum(['draft', 'completed']),
    completedAt: offsetTimestampSchema.nullable(),
    shareToken: z.string().regex(/^[0-9a-f]{32}$/, 'Expected 32 lower-case hexadecimal digits'),
    items: createOrderedListSchema(inspectionItemSchema, LIMITS.spaceCount)
      .min(1, 'Add at least one space')
      .refine(
        (items) => hasUniqueIds(items.flatMap(({ photos }) => photos)),
        'Each photo id must be unique'
      ),
  })
  .refine(({ status, completedAt }) => (status === 'completed') === (completedAt !== null), {
    error: 'completedAt must be set if and only if status is completed',
    path: ['completedAt'],
  })
  .superRefine(({ status, items }, context) => {
    items.forEach((item, index) => {
      if (status === 'completed' && item.condition === null) {
        const message = `Rate ${item.spaceLabel} before you complete the inspection`;
        context.addIssue({ code: 'custom', path: ['items', index, 'condition'], message });
      }
    });
  });

export type InspectionItem = z.infer<typeof inspectionItemSchema>;
export type InspectionFields = z.infer<typeof inspectionFieldsSchema>;
export type Inspection = InspectionFields & RecordMetadata;

export function listPhotoIds(inspection: Pick<InspectionFields, 'items'>): string[] {
  return inspection.items.flatMap(({ photos }) => photos.map(({ id }) => id));
}

export function getPhotoPageUrl(apiUrl: string, shareToken: string): string {
  return `${apiUrl}/r/${shareToken}`;
}

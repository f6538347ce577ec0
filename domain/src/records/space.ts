import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../values/text';
import { idSchema, orderSchema } from './record';

export const SPACE_KINDS = [
  'bedroom',
  'bathroom',
  'kitchen',
  'livingRoom',
  'mediaRoom',
  'garage',
  'other',
] as const;

export type SpaceKind = (typeof SPACE_KINDS)[number];

export const SPACE_KIND_LABELS: Record<SpaceKind, string> = {
  bedroom: 'Bedroom',
  bathroom: 'Bathroom',
  kitchen: 'Kitchen',
  livingRoom: 'Living room',
  mediaRoom: 'Media room',
  garage: 'Garage',
  other: 'Other',
};

export const spaceLabelSchema = createTextSchema(LIMITS.spaceLabelLength).min(1, 'Enter a label');

export const spaceSchema = z.object({
  id: idSchema,
  label: spaceLabelSchema,
  kind: z.enum(SPACE_KINDS),
  order: orderSchema,
});

export type Space = z.infer<typeof spaceSchema>;

function formatNumberedLabel(baseLabel: string, number: number): string {
  const suffix = ` ${number}`;
  const truncatedLabel = baseLabel
    .slice(0, LIMITS.spaceLabelLength - suffix.length)
    // Truncation can split a surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, '');
  return truncatedLabel.trimEnd() + suffix;
}

/** Returns N for "`baseLabel` N", 1 for `baseLabel` itself and 0 for any other `label`. */
function getLabelNumber(label: string, baseLabel: string): number {
  if (label.toLowerCase() === baseLabel.toLowerCase()) return 1;
  const number = Number(/ (\d{1,6})$/.exec(label)?.[1] ?? 0);
  return label.toLowerCase() === formatNumberedLabel(baseLabel, number).toLowerCase() ? number : 0;
}

/**
 * Returns `count` labels that continue the numbering of `baseLabel` in `existingLabels`.
 * A single space with an unused label has no number.
 */
export function generateSpaceLabels(
  existingLabels: readonly string[],
  baseLabel: string,
  count: number
): string[] {
  const lastNumber = Math.max(
    0,
    ...existingLabels.map((label) => getLabelNumber(label, baseLabel))
  );
  if (lastNumber === 0 && count === 1) return [baseLabel];
  return Array.from({ length: count }, (_, index) =>
    formatNumberedLabel(baseLabel, lastNumber + index + 1)
  );
}

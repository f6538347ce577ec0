import type { InspectionFields } from '@doorsill/domain';

export function countRatedItems({ items }: InspectionFields): number {
  return items.filter(({ condition }) => condition !== null).length;
}

/** Formats "4 of 7 rated". */
export function formatProgress(inspection: InspectionFields): string {
  return `${countRatedItems(inspection)} of ${inspection.items.length} rated`;
}

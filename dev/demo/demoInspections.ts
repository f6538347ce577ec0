import type { Condition, InspectionType } from '@doorsill/domain';

export interface DemoInspection {
  type: InspectionType;
  /** Keyed by space label. The inspection is completed if every space has a finding. */
  findings: Record<string, { condition: Condition; comment?: string; photoCount: number }>;
}

/** A completed move-in, and a move-out with 4 of 7 spaces rated. */
export const ELM_HOUSE_INSPECTIONS: DemoInspection[] = [
  {
    type: 'moveIn',
    findings: {
      Kitchen: { condition: 'good', comment: 'Oven cleaned, all appliances work.', photoCount: 2 },
      'Living room': { condition: 'good', comment: 'Freshly painted.', photoCount: 2 },
      Bathroom: { condition: 'good', photoCount: 1 },
      'Bedroom 1': { condition: 'good', photoCount: 1 },
      'Bedroom 2': { condition: 'fair', comment: 'Light scratches by the bed.', photoCount: 2 },
      'Bedroom 3': { condition: 'good', photoCount: 1 },
      Garage: { condition: 'fair', comment: 'The door is stiff but locks.', photoCount: 1 },
    },
  },
  {
    type: 'moveOut',
    findings: {
      Kitchen: { condition: 'good', photoCount: 2 },
      'Living room': { condition: 'fair', comment: 'Scuffs behind the sofa.', photoCount: 1 },
      Bathroom: { condition: 'good', photoCount: 1 },
      'Bedroom 1': { condition: 'good', photoCount: 0 },
    },
  },
];

/** A completed move-in, and a completed move-out with one damaged space. */
export const MILL_LANE_INSPECTIONS: DemoInspection[] = [
  {
    type: 'moveIn',
    findings: {
      Kitchen: { condition: 'good', comment: 'New worktop, no marks.', photoCount: 3 },
      Bathroom: { condition: 'good', comment: 'Bath resealed last week.', photoCount: 2 },
      Bedroom: { condition: 'good', photoCount: 1 },
      'Living room': { condition: 'good', photoCount: 1 },
      Hall: { condition: 'fair', comment: 'The floor is worn by the door.', photoCount: 1 },
    },
  },
  {
    type: 'moveOut',
    findings: {
      Kitchen: {
        condition: 'damaged',
        comment: 'Burn mark on the worktop, left of the hob, about 10 cm wide.',
        photoCount: 3,
      },
      Bathroom: { condition: 'good', photoCount: 2 },
      Bedroom: { condition: 'good', photoCount: 1 },
      'Living room': { condition: 'good', comment: 'Left clean and tidy.', photoCount: 1 },
      Hall: { condition: 'fair', comment: 'Both keys returned.', photoCount: 0 },
    },
  },
];

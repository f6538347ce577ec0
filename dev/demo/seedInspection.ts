import { randomBytes, randomUUID } from 'node:crypto';

import {
  type CalendarDate,
  createOffsetTimestamp,
  type InspectionItem,
  type OffsetTimestamp,
  type Space,
} from '@doorsill/domain';

import type { ApiClient } from './apiClient';
import type { DemoInspection } from './demoInspections';
import { renderRoomPhoto } from './roomScenes';

const MINUTES_PER_SPACE = 7;

function getTimestamp(date: CalendarDate, elapsedMinutes: number): OffsetTimestamp {
  const instant = new Date(`${date}T10:00`);
  instant.setMinutes(elapsedMinutes);
  return createOffsetTimestamp(instant);
}

function createItem(
  space: Space,
  { findings }: DemoInspection,
  date: CalendarDate
): InspectionItem {
  const finding = findings[space.label];
  return {
    id: randomUUID(),
    spaceId: space.id,
    spaceLabel: space.label,
    order: space.order,
    condition: finding?.condition ?? null,
    comment: finding?.comment ?? '',
    photos: Array.from({ length: finding?.photoCount ?? 0 }, (_, photoIndex) => ({
      id: randomUUID(),
      takenAt: getTimestamp(date, space.order * MINUTES_PER_SPACE + photoIndex),
      timestampSource: 'camera',
    })),
  };
}

export async function seedInspection(
  api: ApiClient,
  inspection: DemoInspection,
  { leaseId, spaces, date }: { leaseId: string; spaces: Space[]; date: CalendarDate }
): Promise<void> {
  const entries = spaces.map((space) => ({
    kind: space.kind,
    item: createItem(space, inspection, date),
  }));
  const items = entries.map(({ item }) => item);
  const isCompleted = items.every(({ condition }) => condition !== null);
  await api.saveRecord('inspections', {
    leaseId,
    type: inspection.type,
    date,
    status: isCompleted ? 'completed' : 'draft',
    completedAt: isCompleted ? getTimestamp(date, items.length * MINUTES_PER_SPACE) : null,
    shareToken: randomBytes(16).toString('hex'),
    items,
  });

  const uploads = entries.flatMap(({ kind, item }) =>
    item.photos.map(async (photo, viewIndex) => {
      const isDamaged = item.condition === 'damaged';
      const scene = { kind, viewIndex, wallColorIndex: item.order, isDamaged };
      await api.uploadPhoto(item.id, photo.id, await renderRoomPhoto(scene));
    })
  );
  await Promise.all(uploads);
}

import {
  assignOrder,
  createOffsetTimestamp,
  getLocalDate,
  type InspectionItem,
  type InspectionType,
  type Space,
} from '@doorsill/domain';

import type { RandomSource } from '../device/types';
import type { RecordService } from '../sync/recordService';

export interface ItemReference {
  inspectionId: string;
  itemId: string;
}

export function createInspectionService(records: RecordService, random: RandomSource) {
  function createItem(spaceId: string | null, spaceLabel: string): Omit<InspectionItem, 'order'> {
    const id = random.createUuid();
    return { id, spaceId, spaceLabel, condition: null, comment: '', photos: [] };
  }

  /** Copies `spaces` into the inspection and resolves with its id. */
  async function createInspection(leaseId: string, type: InspectionType, spaces: Space[]) {
    const inspectionId = random.createUuid();
    await records.saveRecord('inspections', inspectionId, {
      leaseId,
      type,
      date: getLocalDate(new Date()),
      status: 'draft',
      completedAt: null,
      shareToken: random.createShareToken(),
      items: assignOrder(spaces.map(({ id, label }) => createItem(id, label))),
    });
    return inspectionId;
  }

  function addItems(inspectionId: string, spaceLabels: string[]): Promise<void> {
    return records.updateRecord('inspections', inspectionId, ({ items }) => ({
      items: assignOrder([...items, ...spaceLabels.map((label) => createItem(null, label))]),
    }));
  }

  function updateItem(
    { inspectionId, itemId }: ItemReference,
    getUpdate: (item: InspectionItem) => Partial<InspectionItem>
  ): Promise<void> {
    return records.updateRecord('inspections', inspectionId, ({ items }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, ...getUpdate(item) } : item)),
    }));
  }

  function removeItem({ inspectionId, itemId }: ItemReference): Promise<void> {
    return records.updateRecord('inspections', inspectionId, ({ items }) => ({
      items: assignOrder(items.filter(({ id }) => id !== itemId)),
    }));
  }

  function removePhoto(item: ItemReference, photoId: string): Promise<void> {
    return updateItem(item, ({ photos }) => ({
      photos: photos.filter(({ id }) => id !== photoId),
    }));
  }

  function completeInspection(inspectionId: string): Promise<void> {
    return records.updateRecord('inspections', inspectionId, () => ({
      status: 'completed' as const,
      completedAt: createOffsetTimestamp(new Date()),
    }));
  }

  return { createInspection, addItems, updateItem, removeItem, removePhoto, completeInspection };
}

export type InspectionService = ReturnType<typeof createInspectionService>;

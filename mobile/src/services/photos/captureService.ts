import { LIMITS } from '@doorsill/domain';

import { findView } from '../../stores/recordViews';
import type { PickedPhoto } from '../device/types';
import type { InspectionService, ItemReference } from '../inspections/inspectionService';
import type { SessionContext } from '../session/sessionContext';

const PENDING_CAPTURE_KEY = 'pendingCapture';

export type PhotoSource = 'camera' | 'gallery';

interface Capture extends ItemReference {
  source: PhotoSource;
}

/** Stored from the opening of a picker until its photos are attached. */
interface PendingCapture extends Capture {
  /** The camera's result. Unlike a gallery photo, it cannot be picked again. */
  photos?: PickedPhoto[];
}

interface CaptureResult {
  /** The number of picked photos beyond the item's limit. */
  excessCount: number;
  /** The number of picked photos that could not be decoded or stored. */
  failedCount: number;
}

export function createCaptureService(context: SessionContext, inspections: InspectionService) {
  const { accountStorage, recordStore, photoStore, photoFiles, services, signal } = context;
  const { photoPicker, random } = services;

  function getRemainingCapacity({ inspectionId, itemId }: ItemReference): number {
    const inspection = findView(recordStore.getState(), 'inspections', inspectionId);
    const item = inspection?.items.find(({ id }) => id === itemId);
    return item ? LIMITS.photosPerItem - item.photos.length : 0;
  }

  /** Writes the files first, so that an item never lists a photo without them. */
  async function attachPhoto(item: ItemReference, { uri, ...time }: PickedPhoto): Promise<void> {
    const id = random.createUuid();
    photoStore.addIds('importingIds', [id]);
    try {
      await photoFiles.importPhoto(id, uri);
      photoStore.addIds('fullSizeIds', [id]);
      photoStore.addIds('thumbnailIds', [id]);
      await inspections.updateItem(item, ({ photos }) => ({
        photos: [...photos, { id, ...time }],
      }));
    } finally {
      photoStore.removeId('importingIds', id);
    }
  }

  /** Attaches one photo at a time, because a decoded photo needs tens of megabytes. */
  async function attachPhotos(item: ItemReference, photos: PickedPhoto[]): Promise<CaptureResult> {
    // Some Android pickers ignore selectionLimit.
    const acceptedPhotos = photos.slice(0, getRemainingCapacity(item));
    let failedCount = 0;
    for (const photo of acceptedPhotos) {
      await attachPhoto(item, photo).catch(() => (failedCount += 1));
    }
    return { excessCount: photos.length - acceptedPhotos.length, failedCount };
  }

  function storePendingCapture(capture: PendingCapture | null): Promise<void> {
    return accountStorage.writeValue(PENDING_CAPTURE_KEY, capture);
  }

  async function takePhoto(capture: Capture): Promise<PickedPhoto[]> {
    const photos = await photoPicker.takePhoto();
    // A failed write prevents only the recovery, so the import is still attempted.
    await storePendingCapture({ ...capture, photos }).catch(() => undefined);
    return photos;
  }

  async function capturePhotos(capture: Capture): Promise<CaptureResult> {
    const capacity = getRemainingCapacity(capture);
    if (capacity === 0) throw new Error(`itemId ${capture.itemId} has no capacity for a photo`);
    // Android may destroy the activity while the picker is open.
    await storePendingCapture(capture);
    const photos =
      capture.source === 'camera'
        ? await takePhoto(capture)
        : await photoPicker.pickFromGallery(capacity);
    const result = await attachPhotos(capture, photos);
    // A closed session attaches nothing, so the next session recovers the capture.
    if (!signal.aborted) await storePendingCapture(null);
    return result;
  }

  /** Attaches the result of a capture that was interrupted by the end of the previous session. */
  async function recoverCapture(): Promise<void> {
    const capture = await accountStorage.readValue<PendingCapture>(PENDING_CAPTURE_KEY);
    if (!capture) return;
    const photos = capture.photos ?? (await photoPicker.getPendingPhotos(capture.source));
    // Removed first, so that an import that exhausts memory does not crash every launch.
    await storePendingCapture(null);
    await attachPhotos(capture, photos);
  }

  return { capturePhotos, recoverCapture };
}

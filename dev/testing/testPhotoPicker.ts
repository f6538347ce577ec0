import type { PhotoPicker, PickedPhoto } from '@doorsill/mobile/src/services/device/types';

import { buildPickedPhoto } from './testPhotos';

interface TestPhotoPicker extends PhotoPicker {
  hasCameraPermission: boolean;
  /** The results of the next pickers to open. Without one, a picker returns one new photo. */
  queuedResults: (PickedPhoto[] | Promise<PickedPhoto[]>)[];
  /** The result that Android holds for a destroyed activity. Reading it clears it. */
  pendingPhotos: PickedPhoto[];
}

export function createTestPhotoPicker(): TestPhotoPicker {
  const picker: TestPhotoPicker = {
    hasCameraPermission: true,
    queuedResults: [],
    pendingPhotos: [],
    requestCameraPermission: async () => picker.hasCameraPermission,
    takePhoto: async () => picker.queuedResults.shift() ?? [buildPickedPhoto()],
    pickFromGallery: async () =>
      picker.queuedResults.shift() ?? [buildPickedPhoto({ timestampSource: 'exif' })],
    getPendingPhotos: async () => picker.pendingPhotos.splice(0),
  };
  return picker;
}

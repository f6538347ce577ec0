import { createOffsetTimestamp } from '@doorsill/domain';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { parseExifTimestamp } from './exifTimestamp';
import type { PhotoPicker, PickedPhoto } from './types';

const ANDROID_10_API_LEVEL = 29;

// Quality 1 returns the original file, so that importing it is the only lossy step.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
};

function readExifTimestamps(
  { assets }: ImagePicker.ImagePickerResult,
  timestampSource: 'camera' | 'exif'
): PickedPhoto[] {
  const now = new Date();
  return (assets ?? []).map(({ uri, exif }) => {
    const takenAt = parseExifTimestamp(exif ?? {}, now);
    return takenAt
      ? { uri, takenAt, timestampSource }
      : { uri, takenAt: createOffsetTimestamp(now), timestampSource: 'import' };
  });
}

export const photoPicker: PhotoPicker = {
  async requestCameraPermission() {
    const cameraPermission = await ImagePicker.requestCameraPermissionsAsync();
    if (!cameraPermission.granted) return false;
    if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL) return true;
    // Before Android 10, launchCameraAsync also rejects without write access to storage.
    const storagePermission = await ImagePicker.requestMediaLibraryPermissionsAsync(true);
    return storagePermission.granted;
  },

  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    const takenAt = createOffsetTimestamp(new Date());
    return (assets ?? []).map(({ uri }) => ({ uri, takenAt, timestampSource: 'camera' }));
  },

  async pickFromGallery(selectionLimit) {
    // The picker reads a selectionLimit of 0 as unlimited.
    if (selectionLimit < 1) return [];
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      selectionLimit,
    });
    // Android's document chooser, used where the photo picker is absent, ignores selectionLimit.
    return readExifTimestamps(result, 'exif').slice(0, selectionLimit);
  },

  async getPendingPhotos(source) {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) {
      throw new Error(
        `The pending ${source} result has error code ${result.code}: ${result.message}`
      );
    }
    // The capture happened before this launch, so only EXIF has its time.
    return readExifTimestamps(result, source === 'camera' ? 'camera' : 'exif');
  },
};

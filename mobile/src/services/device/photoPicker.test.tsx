import { createOffsetTimestamp } from '@doorsill/domain';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const NOW = new Date('2027-03-01T12:00:00Z');
const CANCELLED_RESULT = { canceled: true, assets: null };
const uri = 'file:///picker/IMG_0001.heic';
const exif = { DateTimeOriginal: '2027:01:31 10:21:07', OffsetTimeOriginal: '-08:00' };

function buildResult(...assets) {
  return { canceled: false, assets };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
});

describe('requestCameraPermission', () => {
  it.each([true, false])('resolves with %s when the response has that grant', async (granted) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    requestCameraPermissionsAsync.mockResolvedValue({ granted });

    expect(await photoPicker.requestCameraPermission()).toBe(granted);
  });

  it('resolves with false on Android 9 when storage access is denied', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.requestCameraPermission()).toBe(false);
  });
});

describe('takePhoto', () => {
  it('returns the photo with the current time', async () => {
    launchCameraAsync.mockResolvedValue(buildResult({ uri }));

    expect(await photoPicker.takePhoto()).toEqual([
      { uri, takenAt: createOffsetTimestamp(NOW), timestampSource: 'camera' },
    ]);
  });

  it('returns no photo when the user cancels', async () => {
    launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoPicker.takePhoto()).toEqual([]);
  });
});

describe('pickFromGallery', () => {
  it('requests up to selectionLimit images with their EXIF data', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    await photoPicker.pickFromGallery(5);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5, exif: true })
    );
  });

  it('returns a photo with its EXIF time', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildResult({ uri, exif }));

    expect(await photoPicker.pickFromGallery(5)).toEqual([
      { uri, takenAt: '2027-01-31T10:21:07-08:00', timestampSource: 'exif' },
    ]);
  });

  it.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
    'returns the import time for the EXIF data %j',
    async (invalidExif) => {
      launchImageLibraryAsync.mockResolvedValue(buildResult({ uri, exif: invalidExif }));

      expect(await photoPicker.pickFromGallery(5)).toEqual([
        { uri, takenAt: createOffsetTimestamp(NOW), timestampSource: 'import' },
      ]);
    }
  );

  it('returns no photo when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoPicker.pickFromGallery(5)).toEqual([]);
  });

  it('does not open the picker when selectionLimit is 0', async () => {
    await photoPicker.pickFromGallery(0);

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('enforces selectionLimit when the picker ignores it', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildResult({ uri }, { uri }, { uri }));

    expect(await photoPicker.pickFromGallery(2)).toHaveLength(2);
  });
});

describe('getPendingPhotos', () => {
  it.each([
    ['camera', 'camera'],
    ['gallery', 'exif'],
  ])('returns an interrupted %s photo with its capture time', async (source, timestampSource) => {
    getPendingResultAsync.mockResolvedValue(buildResult({ uri, exif }));

    expect(await photoPicker.getPendingPhotos(source)).toEqual([
      { uri, takenAt: '2027-01-31T10:21:07-08:00', timestampSource },
    ]);
  });

  it('returns no photo when no result is pending', async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingPhotos('camera')).toEqual([]);
  });

  it('rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: 'EIO' });

    await expect(photoPicker.getPendingPhotos('camera')).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
  });
});

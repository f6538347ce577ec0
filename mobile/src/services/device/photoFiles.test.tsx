import { THUMBNAIL } from '@doorsill/domain';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoFiles } from './photoFiles';
import {
  clearFileSystem,
  listFileUris,
  readFileText,
  writeCacheFile,
} from './testing/mockFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///picker/IMG_0001.heic';
const THUMBNAIL_URL = 'https://api.example.com/p/thumbnail';
const UPLOAD_REQUEST = {
  url: 'https://api.example.com/photos',
  headers: { Authorization: 'Bearer token' },
  fields: { itemId: 'item-1', photoId: 'photo-1' },
};

const photoFiles = createPhotoFiles('user-1');

function createMockImage(name, size = {}) {
  const saveAsync = jest.fn(async ({ format }) => writeCacheFile(`${name} ${format}`));
  return { ...size, saveAsync, release: jest.fn() };
}

/** Arranges the native objects of the next import. */
function mockNextImage(size = { width: 4000, height: 3000 }) {
  const fullImage = createMockImage('full', size);
  const thumbnailImage = createMockImage('thumbnail');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(fullImage).mockResolvedValueOnce(thumbnailImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, fullImage, thumbnailImage };
}

async function importTestPhoto(files = photoFiles) {
  mockNextImage();
  await files.importPhoto('photo-1', SOURCE_URI);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  ImageManipulator.manipulate.mockReset();
  clearFileSystem();
});

describe('importPhoto', () => {
  it.each(['full', 'thumbnail'])('stores the %s variant as JPEG', async (variant) => {
    await importTestPhoto();

    expect(readFileText(photoFiles.getUri('photo-1', variant))).toBe(`${variant} jpeg`);
  });

  it('leaves no variant in the cache, which the system can evict', async () => {
    await importTestPhoto();

    expect(listFileUris([Paths.cache])).toEqual([]);
  });

  it.each([
    [{ width: 4000, height: 3000 }, { width: THUMBNAIL.maxEdgePixels }],
    [{ width: 3000, height: 4000 }, { height: THUMBNAIL.maxEdgePixels }],
    [{ width: 200, height: 100 }, { width: 200 }],
  ])('resizes an image of %j to a thumbnail of %j', async (size, expectedSize) => {
    const { context } = mockNextImage(size);

    await photoFiles.importPhoto('photo-1', SOURCE_URI);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('decodes a photo only after it has released the previous one', async () => {
    const first = mockNextImage();
    const second = mockNextImage();

    await Promise.all(['photo-1', 'photo-2'].map((id) => photoFiles.importPhoto(id, SOURCE_URI)));

    const [releaseOrder] = first.context.release.mock.invocationCallOrder;
    const [decodeOrder] = second.context.renderAsync.mock.invocationCallOrder;
    expect(decodeOrder).toBeGreaterThan(releaseOrder);
  });

  describe('when saving the thumbnail fails', () => {
    let nativeObjects;
    beforeEach(async () => {
      nativeObjects = mockNextImage();
      nativeObjects.thumbnailImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));
      await expect(photoFiles.importPhoto('photo-1', SOURCE_URI)).rejects.toThrow('ENOSPC');
    });

    it('leaves no file', () => {
      expect(listFileUris()).toEqual([]);
    });

    it.each(['context', 'fullImage', 'thumbnailImage'])('releases the %s', (name) => {
      expect(nativeObjects[name].release).toHaveBeenCalledTimes(1);
    });
  });

  it('leaves no file when moving fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));

    await expect(importTestPhoto()).rejects.toThrow('ENOSPC');

    expect(listFileUris()).toEqual([]);
  });
});

describe('reading photos', () => {
  it('lists photo ids without the file extension', async () => {
    await importTestPhoto();

    expect(await photoFiles.listPhotoIds('thumbnail')).toEqual(['photo-1']);
  });

  it('lists no photo of another account', async () => {
    await importTestPhoto(createPhotoFiles('user-2'));

    expect(await photoFiles.listPhotoIds('full')).toEqual([]);
  });

  it('reads a thumbnail as base64', async () => {
    await importTestPhoto();

    expect(await photoFiles.readThumbnailBase64('photo-1')).toBe(btoa('thumbnail jpeg'));
  });

  it('resolves with null for a thumbnail that is not on the phone', async () => {
    expect(await photoFiles.readThumbnailBase64('photo-1')).toBeNull();
  });

  it('finds a photo after the path of the document directory changes', async () => {
    await importTestPhoto();
    const newDirectory = Paths.cache.createDirectory('new-container');
    await new Directory(Paths.document, 'photos').move(newDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDirectory);

    const uri = photoFiles.getUri('photo-1', 'full');

    expect(readFileText(uri)).toBe('full jpeg');
  });
});

describe('downloadThumbnail', () => {
  it('stores the response as the thumbnail', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => file.write(url));

    await photoFiles.downloadThumbnail('photo-1', THUMBNAIL_URL);

    expect(readFileText(photoFiles.getUri('photo-1', 'thumbnail'))).toBe(THUMBNAIL_URL);
  });

  it('leaves no partial file when the connection drops', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('partial');
      throw new Error('ECONNRESET');
    });

    await expect(photoFiles.downloadThumbnail('photo-1', THUMBNAIL_URL)).rejects.toThrow(
      'ECONNRESET'
    );

    expect(listFileUris()).toEqual([]);
  });
});

describe('uploadPhoto', () => {
  let upload;
  beforeEach(() => {
    upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '{}' });
  });

  it('uploads the full variant', async () => {
    await photoFiles.uploadPhoto('photo-1', UPLOAD_REQUEST);

    expect(upload.mock.contexts[0].uri).toBe(photoFiles.getUri('photo-1', 'full'));
  });

  it('sends a multipart request in a foreground session', async () => {
    await photoFiles.uploadPhoto('photo-1', UPLOAD_REQUEST);

    expect(upload).toHaveBeenCalledWith(UPLOAD_REQUEST.url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: UPLOAD_REQUEST.headers,
      parameters: UPLOAD_REQUEST.fields,
      signal: expect.any(AbortSignal),
    });
  });

  it.each([401, 413, 500])('resolves with the status %i and its body', async (status) => {
    upload.mockResolvedValue({ status, body: 'error body', headers: {} });

    const response = await photoFiles.uploadPhoto('photo-1', UPLOAD_REQUEST);

    expect(response).toEqual({ status, body: 'error body' });
  });

  it('rejects when no response arrives', async () => {
    upload.mockRejectedValue(new Error('ETIMEDOUT'));

    await expect(photoFiles.uploadPhoto('photo-1', UPLOAD_REQUEST)).rejects.toThrow('ETIMEDOUT');
  });
});

describe('deleting photos', () => {
  it('deletes only the given variant', async () => {
    await importTestPhoto();

    await photoFiles.deleteFile('photo-1', 'full');

    expect(listFileUris()).toEqual([photoFiles.getUri('photo-1', 'thumbnail')]);
  });

  it('resolves when the file does not exist', async () => {
    await expect(photoFiles.deleteFile('photo-1', 'full')).resolves.toBeUndefined();
  });

  it('deletes all files of the account', async () => {
    await importTestPhoto();

    await photoFiles.deleteAllFiles();

    expect(listFileUris()).toEqual([]);
  });

  it('keeps the files of another account', async () => {
    await importTestPhoto();

    await createPhotoFiles('user-2').deleteAllFiles();

    expect(await photoFiles.listPhotoIds('full')).toEqual(['photo-1']);
  });
});

import { readdir } from 'node:fs/promises';

import type { InspectionFields, PhotoLinks } from '@doorsill/domain';
import { buildInspectionItem, buildItemPhoto } from '@doorsill/domain/src/testing/factories';
import sharp, { type Sharp } from 'sharp';

import { createInspection } from '../../testing/requests';
import type { TestServer } from '../../testing/testServer';
import type { TestUser } from '../../testing/testUser';

export function createImage(width = 80, height = 60): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function postPhoto(
  user: TestUser,
  { itemId, photoId }: { itemId: string; photoId: string },
  file?: Buffer
) {
  const contents = file ?? (await createImage().jpeg().toBuffer());
  return user.api.post('/photos').field({ itemId, photoId }).attach('file', contents, 'photo.jpg');
}

/** Creates an inspection that lists one photo, without uploading it. */
export async function createListedPhoto(user: TestUser, overrides: Partial<InspectionFields> = {}) {
  const photo = buildItemPhoto();
  const item = buildInspectionItem({ photos: [photo] });
  const inspection = await createInspection(user, { ...overrides, items: [item] });
  return { inspection, itemId: item.id, photoId: photo.id };
}

export async function createUploadedPhoto(user: TestUser, file?: Buffer) {
  const listedPhoto = await createListedPhoto(user);
  const response = await postPhoto(user, listedPhoto, file);
  if (!response.ok) throw new Error(`POST /photos returned ${response.status}: ${response.text}`);
  const links: PhotoLinks = response.body;
  return { ...listedPhoto, links };
}

export function listPhotoFiles({ config }: TestServer): Promise<string[]> {
  return readdir(config.photoDirectory);
}

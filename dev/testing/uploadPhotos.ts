import type { InspectionFields, PhotoLinks } from '@doorsill/domain';
import type { TestUser } from '@doorsill/server/src/testing/testUser';

import { TEST_JPEG } from './testPhotos';

/** Uploads a file for each photo that `inspection` lists, as another phone of `user` does. */
export function uploadPhotos(user: TestUser, inspection: InspectionFields): Promise<PhotoLinks[]> {
  const uploads = inspection.items.flatMap((item) =>
    item.photos.map(async (photo) => {
      const request = user.api.post('/photos').field({ itemId: item.id, photoId: photo.id });
      return (await request.attach('file', TEST_JPEG, 'photo.jpg').expect(200)).body;
    })
  );
  return Promise.all(uploads);
}

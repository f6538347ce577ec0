import { CURSOR_KEY } from '../../stores/recordStore';
import type { Services } from '../services';
import { createAccountStorage } from '../storage/jsonStorage';

/** Removes the records, photos and PDFs of `userId` from the phone. */
export async function removeAccountData(services: Services, userId: string): Promise<void> {
  const accountStorage = createAccountStorage(services.storage, userId);
  // The cursor is removed first, so that the sign-in after an interrupted removal pulls everything.
  await accountStorage.writeValue(CURSOR_KEY, null);
  await accountStorage.removeAllValues();
  await services.createPhotoFiles(userId).deleteAllFiles();
  await services.printer.deletePdfs();
}

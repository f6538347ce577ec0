import type { SignInResponse } from '@doorsill/domain';
import { createStore } from 'zustand/vanilla';

import { type ConnectivityStore, selectIsOffline } from '../../stores/connectivityStore';
import { openPhotoStore } from '../../stores/photoStore';
import { openRecordStore } from '../../stores/recordStore';
import { patchUser } from '../api/accountApi';
import { createHttpClient } from '../api/httpClient';
import { createFinaliseService } from '../credits/finaliseService';
import { createPurchaseService } from '../credits/purchaseService';
import { createInspectionService } from '../inspections/inspectionService';
import { createCaptureService } from '../photos/captureService';
import { createThumbnailService } from '../photos/thumbnailService';
import { deleteUnlistedFiles } from '../photos/unlistedFiles';
import { createUploadQueue } from '../photos/uploadQueue';
import type { Services } from '../services';
import { createAccountStorage } from '../storage/jsonStorage';
import { createRecordService } from '../sync/recordService';
import { createRejectionService } from '../sync/rejectionService';
import { createSyncService } from '../sync/syncService';
import type { SessionContext } from './sessionContext';

interface SessionOptions extends SignInResponse {
  services: Services;
  clientId: string;
  connectivityStore: ConnectivityStore;
  onUnauthorized: () => void;
}

async function openContext(options: SessionOptions, signal: AbortSignal): Promise<SessionContext> {
  const { services, clientId, connectivityStore, token, user, onUnauthorized } = options;
  const accountStorage = createAccountStorage(services.storage, user.id);
  const photoFiles = services.createPhotoFiles(user.id);
  return {
    services,
    clientId,
    token,
    signal,
    onUnauthorized,
    http: createHttpClient(services.apiUrl, connectivityStore, { token, signal, onUnauthorized }),
    accountStorage,
    photoFiles,
    connectivityStore,
    userStore: createStore(() => user),
    recordStore: await openRecordStore(accountStorage, signal),
    photoStore: await openPhotoStore(photoFiles),
  };
}

/** Loads one account's data from the phone and creates its services. Makes no request. */
export async function openSession(options: SessionOptions) {
  const { services, connectivityStore, user } = options;
  const abortController = new AbortController();
  const context = await openContext(options, abortController.signal);

  const uploads = createUploadQueue(context);
  const thumbnails = createThumbnailService(context);
  const sync = createSyncService(context, () => {
    if (!selectIsOffline(connectivityStore.getState())) uploads.startUploads();
    thumbnails.startDownloads();
    void deleteUnlistedFiles(context);
  });
  const records = createRecordService(context, sync);
  const inspections = createInspectionService(records, services.random);
  const billing = services.createBilling?.(user.id);
  const purchases = billing ? createPurchaseService(context, sync, billing) : null;

  function updateNotifyEmail(notifyEmail: string): Promise<void> {
    return sync.runExclusively(async () =>
      context.userStore.setState(await patchUser(context.http, notifyEmail))
    );
  }

  /** Runs at launch, sign-in, foreground and reconnect. */
  function resumeBackgroundWork(): void {
    sync.syncInBackground();
    purchases?.redeemInBackground();
  }

  /** Cancels requests and timers. No record is written after the promise resolves. */
  async function closeSession(): Promise<void> {
    abortController.abort();
    await context.recordStore.waitForWrites();
  }

  return {
    ...context,
    sync,
    records,
    rejections: createRejectionService(context, sync),
    inspections,
    captures: createCaptureService(context, inspections),
    uploads,
    thumbnails,
    finalisation: createFinaliseService(context, sync),
    purchases,
    updateNotifyEmail,
    resumeBackgroundWork,
    closeSession,
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;

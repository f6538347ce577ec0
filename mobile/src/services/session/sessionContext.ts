import type { User } from '@doorsill/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { ConnectivityStore } from '../../stores/connectivityStore';
import type { PhotoStore } from '../../stores/photoStore';
import type { RecordStore } from '../../stores/recordStore';
import type { HttpClient } from '../api/httpClient';
import type { PhotoFiles } from '../device/types';
import type { Services } from '../services';
import type { JsonStorage } from '../storage/jsonStorage';

/** The dependencies that the services of one signed-in account share. */
export interface SessionContext {
  services: Services;
  clientId: string;
  token: string;
  /** Aborts when the session closes. */
  signal: AbortSignal;
  /** Closes the session after the server has rejected `token`. */
  onUnauthorized: () => void;
  http: HttpClient;
  accountStorage: JsonStorage;
  photoFiles: PhotoFiles;
  connectivityStore: ConnectivityStore;
  /** The only copy of the credit balance in the app. */
  userStore: StoreApi<User>;
  recordStore: RecordStore;
  photoStore: PhotoStore;
}

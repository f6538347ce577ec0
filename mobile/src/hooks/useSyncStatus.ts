import { listPhotoIds } from '@doorsill/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useSession } from '../contexts/runtimeContexts';
import { selectIsOffline } from '../stores/connectivityStore';
import { listQueuedEntries, listRejectedEntries } from '../stores/unsyncedRecords';
import { useRecords } from './useRecords';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connectivityStore, selectIsOffline);
}

/** Returns the error of the latest sync, or null. */
export function useSyncError(): unknown {
  return useStore(useSession().sync.errorStore, ({ error }) => error);
}

/** False until the first page of the account's first sync is stored. */
export function useHasPulled(): boolean {
  return useStore(useSession().recordStore, ({ cursor }) => cursor > 0);
}

export function useQueuedRecordCount(): number {
  return useStore(useSession().recordStore, (state) => listQueuedEntries(state).length);
}

export function usePendingUploadCount(): number {
  const fullSizeIds = useStore(useSession().photoStore, (state) => state.fullSizeIds);
  return useRecords('inspections')
    .flatMap(listPhotoIds)
    .filter((photoId) => fullSizeIds.has(photoId)).length;
}

export function useRejectedEntries() {
  const state = useStore(useSession().recordStore);
  return useMemo(() => listRejectedEntries(state), [state]);
}

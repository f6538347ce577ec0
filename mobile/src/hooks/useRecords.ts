import type { RecordType } from '@doorsill/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../contexts/runtimeContexts';
import { getEntries } from '../stores/recordState';
import { createView, findView, type RecordView } from '../stores/recordViews';

const nameCollator = new Intl.Collator('en', { numeric: true });

export function useRecords<Type extends RecordType>(type: Type): RecordView<Type>[] {
  const entries = useStore(useSession().recordStore, (state) => getEntries(state, type));
  return useMemo(() => Object.values(entries).map(createView), [entries]);
}

export function useRecordsByName<Type extends 'properties' | 'templates'>(type: Type) {
  const records = useRecords(type);
  return useMemo(
    () => [...records].sort((first, second) => nameCollator.compare(first.name, second.name)),
    [records]
  );
}

export function useRecord<Type extends RecordType>(type: Type, id: string | null | undefined) {
  const entry = useStore(useSession().recordStore, (state) =>
    id ? getEntries(state, type)[id] : undefined
  );
  return useMemo(() => entry && createView(entry), [entry]);
}

/** Returns the record as it was at mount, so that a sync does not change an open editor. */
export function useInitialRecord<Type extends RecordType>(type: Type, id: string | undefined) {
  const { recordStore } = useSession();
  const [record] = useState(() => findView(recordStore.getState(), type, id ?? null));
  return record;
}

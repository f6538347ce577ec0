import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../contexts/runtimeContexts';
import { listLeaseInspections } from '../stores/recordViews';

export function useLeaseInspections(leaseId: string) {
  const inspections = useStore(useSession().recordStore, (state) => state.inspections);
  return useMemo(() => listLeaseInspections({ inspections }, leaseId), [inspections, leaseId]);
}

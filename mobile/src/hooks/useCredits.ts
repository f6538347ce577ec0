import type { CreditTxn } from '@doorsill/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../contexts/runtimeContexts';

export function useBalance(): number {
  return useStore(useSession().userStore, ({ credits }) => credits);
}

/** Returns the credit transactions, newest first. */
export function useCreditHistory(): CreditTxn[] {
  const creditTxns = useStore(useSession().recordStore, (state) => state.creditTxns);
  return useMemo(
    () => Object.values(creditTxns).sort((first, second) => second.version - first.version),
    [creditTxns]
  );
}

/** The first lease that an account finalises uses the free credit. */
export function useHasFreeCredit(): boolean {
  const history = useCreditHistory();
  return history.length > 0 && history.every(({ reason }) => reason !== 'finalise');
}

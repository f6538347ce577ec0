import type { User } from '@doorsill/domain';
import { useStore } from 'zustand';

import { useSession } from '../contexts/runtimeContexts';

export function useUser(): User {
  return useStore(useSession().userStore);
}

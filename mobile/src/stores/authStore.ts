import type { User } from '@doorsill/domain';
import { createStore } from 'zustand/vanilla';

import type { Session } from '../services/session/session';

interface AuthState {
  session: Session | null;
  /** The user whose token expired. That user's unsynced work is still on the phone. */
  expiredUser: User | null;
}

export function createAuthStore() {
  return createStore<AuthState>(() => ({ session: null, expiredUser: null }));
}

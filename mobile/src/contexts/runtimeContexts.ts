import type { Runtime } from '../services/runtime';
import type { Session } from '../services/session/session';
import { createRequiredContext } from './createRequiredContext';

export const [RuntimeProvider, useRuntime] = createRequiredContext<Runtime>('Runtime');

/** Available only on the screens that need a signed-in user. */
export const [SessionProvider, useSession] = createRequiredContext<Session>('Session');

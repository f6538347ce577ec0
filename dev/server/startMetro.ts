import { spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { type ChildServer, waitForChildServer } from './childProcess';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url).href);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface MetroOptions {
  metroPort: number;
  apiPort: number;
  /** The host that Metro announces to a phone. */
  host?: string;
  stdio?: StdioOptions;
}

/** Resolves once Metro accepts requests; the first one builds the bundle. `url` is the preview. */
export async function startMetro({
  metroPort,
  apiPort,
  host = 'localhost',
  stdio = 'inherit',
}: MetroOptions): Promise<ChildServer & { url: string }> {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(metroPort)], {
    cwd: DEV_DIRECTORY,
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Disables Bonjour and the DevTools window.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      // A test runner sets `test`, which changes the output of the Babel presets.
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_PORT: String(apiPort),
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  const url = `http://localhost:${metroPort}`;
  return { ...(await waitForChildServer('Metro', child, `${url}/status`)), url };
}

import { once } from 'node:events';
import { createServer } from 'node:net';

import { listenOnPort } from '@doorsill/server/src/http/listen';

async function bindAndRelease(port: number, host?: string): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnPort(server, port, host);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return bindAndRelease(0);
}

/** `ports` is keyed by the name of the environment variable, which the error names. */
export async function assertPortsAvailable(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    // On macOS, a wildcard listener and a loopback listener do not conflict with each other.
    for (const host of [undefined, '127.0.0.1']) {
      await bindAndRelease(port, host).catch(({ code }: NodeJS.ErrnoException) => {
        throw new Error(
          `Port ${port} is unavailable (${code}): stop the process that uses it, or set ${name} to another port.`
        );
      });
    }
  }
}

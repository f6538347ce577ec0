import { createServer } from 'node:net';

import { listenOnPort } from '@doorsill/server/src/http/listen';
import { describe, expect, it, onTestFinished } from 'vitest';

import { assertPortsAvailable } from './ports';

describe('assertPortsAvailable', () => {
  it('names the variable of a port that is in use', async () => {
    const server = createServer();
    const port = await listenOnPort(server, 0, '127.0.0.1');
    onTestFinished(() => server.close());

    await expect(assertPortsAvailable({ INBOX_PORT: port })).rejects.toThrow(
      `Port ${port} is unavailable (EADDRINUSE): stop the process that uses it, or set INBOX_PORT`
    );
  });
});

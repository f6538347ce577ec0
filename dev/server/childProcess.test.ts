import { spawn } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { waitForChildServer } from './childProcess';
import { findFreePort } from './ports';

async function startChildServer(script) {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--eval', script, String(port)]);
  return waitForChildServer('Test server', child, `http://127.0.0.1:${port}`);
}

describe('waitForChildServer', () => {
  it('rejects when the child exits before it serves healthUrl', async () => {
    await expect(startChildServer('process.exit(3)')).rejects.toThrow(
      'Test server exited at startup with 3'
    );
  });

  it('terminates the child on close', async () => {
    const server = await startChildServer(
      `http.createServer((request, response) => response.end()).listen(process.argv[1], '127.0.0.1')`
    );

    await server.close();

    expect(await server.exited).toBeNull();
  });
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import type { Config } from '../config';

/** Runs a production entry in a child process, which is killed when the current test ends. */
export function spawnEntry(entryPath: 'main.ts' | 'reminders/main.ts', config: Config) {
  const entryFile = fileURLToPath(new URL(`../${entryPath}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    env: {
      DATABASE_URL: config.databaseUrl,
      DATABASE_POOL_SIZE: String(config.databasePoolSize),
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      PUBLIC_URL: config.publicUrl,
      PHOTO_DIRECTORY: config.photoDirectory,
      PORT: String(config.port),
    },
  });
  const exit = Promise.all([text(child.stderr), once(child, 'close')]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  const port = new Promise<number>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server started') resolve(entry.port);
    });
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  async function waitForUrl(): Promise<string> {
    const result = await Promise.race([port, exit]);
    if (typeof result !== 'number') throw new Error(`${entryPath} exited: ${result.stderr}`);
    return `http://127.0.0.1:${result}`;
  }
  return { child, exit, waitForUrl };
}

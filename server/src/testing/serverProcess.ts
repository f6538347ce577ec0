import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import type { Config } from '../config';

interface LogEntry {
  msg: string;
  port?: number;
}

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
  const logEntries: LogEntry[] = [];
  const logReader = createInterface(child.stdout);
  logReader.on('line', (line) => logEntries.push(JSON.parse(line) as LogEntry));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  async function waitForLogEntry(message: string): Promise<LogEntry> {
    const entry = logEntries.find(({ msg }) => msg === message);
    if (entry) return entry;
    const event = await Promise.race([once(logReader, 'line'), exit]);
    if ('stderr' in event) throw new Error(`${entryPath} exited: ${event.stderr}`);
    return waitForLogEntry(message);
  }

  async function waitForUrl(): Promise<string> {
    const { port } = await waitForLogEntry('Server started');
    return `http://127.0.0.1:${port}`;
  }
  return { child, exit, waitForLogEntry, waitForUrl };
}

import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  // macOS does not add applications to PATH.
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const command of configuredPath ? [configuredPath] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  const location = configuredPath ? `at CHROMIUM_PATH ${configuredPath}` : 'on PATH';
  throw new Error(
    `Chromium was not found ${location}: install Chromium or Chrome, or set CHROMIUM_PATH to its executable.`
  );
}

/** Playwright's default arguments disable background networking, sync and component updates. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

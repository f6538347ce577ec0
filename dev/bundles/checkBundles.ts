import { readFile, stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { exitWithError } from '@doorsill/server/src/exitWithError';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url).href);
const MAX_BUNDLE_BYTES = 6_500_000;
// Source map paths are relative to the repository root.
const FORBIDDEN_SOURCE = /^\/(dev|server|tests)\/|^\/(mobile|domain)\/.*\/testing\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

async function readJson<Value>(relativePath: string): Promise<Value> {
  return JSON.parse(await readFile(`${OUTPUT_DIRECTORY}/${relativePath}`, 'utf8')) as Value;
}

async function checkBundles(): Promise<void> {
  const { fileMetadata } = await readJson<ExportMetadata>('metadata.json');
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const { size } = await stat(`${OUTPUT_DIRECTORY}/${bundle}`);
    const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
    const forbiddenSource = sources.find((source) => FORBIDDEN_SOURCE.test(source));
    if (!sources.includes('/mobile/index.ts')) {
      throw new Error(`The ${platform} source map does not list /mobile/index.ts`);
    }
    if (forbiddenSource) throw new Error(`The ${platform} bundle contains ${forbiddenSource}`);
    if (size > MAX_BUNDLE_BYTES) {
      throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    }
    console.log(`The ${platform} bundle has ${size} bytes and only production code.`);
  }
}

checkBundles().catch(exitWithError);

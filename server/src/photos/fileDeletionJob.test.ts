import { describe, expect, it, onTestFinished } from 'vitest';

import { runTransaction } from '../db/database';
import { startTestServer } from '../testing/testServer';
import { enqueueFileDeletion } from './fileDeletionJob';
import { writePhotoFiles } from './photoFiles';
import { createPhotoToken } from './photoLinks';
import { listPhotoFiles } from './testing/photoRequests';

describe('enqueueFileDeletion', () => {
  it('deletes the files of more tokens than one job holds', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const tokens = Array.from({ length: 1001 }, createPhotoToken);
    const images = { full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail') };
    for (const token of tokens.slice(-2)) {
      await writePhotoFiles(server.config.photoDirectory, token, images);
    }

    await runTransaction(server.database, (transaction) =>
      enqueueFileDeletion(transaction, tokens)
    );
    await server.runJobs();

    expect(await listPhotoFiles(server)).toEqual([]);
  });
});

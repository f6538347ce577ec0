import { versionSchema } from '@doorsill/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { getUserId } from '../http/authentication';
import { parseInput } from '../http/validation';
import { readSyncPage } from './readSyncPage';

const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d+$/, 'Expected a non-negative integer')
    .transform(Number)
    .pipe(versionSchema)
    .default(0),
});

export function createSyncRouter(dependencies: Dependencies): Router {
  return Router().get('/sync', async (request, response) => {
    const { since } = parseInput(syncQuerySchema, request.query);
    response.json(await readSyncPage(dependencies, getUserId(response), since));
  });
}

import { finaliseRequestSchema } from '@doorsill/domain';
import { Router } from 'express';

import { runWriteTransaction } from '../db/writeTransaction';
import type { Dependencies } from '../dependencies';
import { getUserId } from '../http/authentication';
import { idParamsSchema, parseInput } from '../http/validation';
import { finaliseLease } from './finaliseLease';

export function createFinaliseRouter({ database }: Dependencies): Router {
  return Router().post('/leases/:id/finalise', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { expectedVersions } = parseInput(finaliseRequestSchema, request.body);
    const result = await runWriteTransaction(database, getUserId(response), (context) =>
      finaliseLease(context, id, expectedVersions)
    );
    response.json(result);
  });
}

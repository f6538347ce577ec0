import { userUpdateSchema } from '@doorsill/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getUserId } from '../http/authentication';
import { parseInput } from '../http/validation';
import { deleteAccount } from './deleteAccount';
import { getUser, setNotifyEmail } from './users';

export function createAccountRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/me', async (_request, response) => {
    response.json(await getUser(database, getUserId(response)));
  });

  router.patch('/me', async (request, response) => {
    const { notifyEmail } = parseInput(userUpdateSchema, request.body);
    const userId = getUserId(response);
    await setNotifyEmail(database, userId, notifyEmail);
    response.json(await getUser(database, userId));
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(database, getUserId(response));
    response.sendStatus(204);
  });

  return router;
}

import { codeRequestSchema, verifyRequestSchema } from '@doorsill/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getBearerToken, requireSession } from '../http/authentication';
import { parseInput } from '../http/validation';
import { deleteSession } from './sessions';
import { signInWithCode } from './signIn';
import { createSignInCodeSender } from './signInCodeSender';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const sendSignInCode = createSignInCodeSender(dependencies);
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    // `ip` is undefined once the client has disconnected.
    await sendSignInCode(email, request.ip ?? 'disconnected');
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    response.json(await signInWithCode(database, email, code));
  });

  router.delete('/auth/session', requireSession(database), async (request, response) => {
    await deleteSession(database, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}

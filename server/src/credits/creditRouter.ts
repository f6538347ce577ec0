import { purchaseRequestSchema } from '@doorsill/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getUserId } from '../http/authentication';
import { createRateLimiter } from '../http/rateLimiter';
import { parseInput } from '../http/validation';
import { redeemReceipt } from './redeemReceipt';

const RECEIPT_LIMIT = { name: 'receipts_per_account', maxCount: 60, windowSeconds: 60 * 60 };

export function createCreditRouter(dependencies: Dependencies): Router {
  const receiptLimiter = createRateLimiter(dependencies.database, RECEIPT_LIMIT);

  return Router().post('/credits/purchase', async (request, response) => {
    const { receipt } = parseInput(purchaseRequestSchema, request.body);
    const userId = getUserId(response);
    await receiptLimiter.consume(userId);
    response.json(await redeemReceipt(dependencies, userId, receipt));
  });
}

import { type KeyObject, randomInt } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';

export const APP_STORE_IDS = {
  bundleId: 'com.example.doorsill',
  issuerId: '00000000-0000-4000-8000-00000000000a',
  keyId: 'TESTKEY123',
};

async function isAuthorised(header: string, publicKey: KeyObject): Promise<boolean> {
  const jwt = await jwtVerify(header.slice('Bearer '.length), publicKey, {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: APP_STORE_IDS.issuerId,
    audience: 'appstoreconnect-v1',
  }).catch(() => null);
  return (
    jwt?.protectedHeader.kid === APP_STORE_IDS.keyId &&
    jwt.payload.bid === APP_STORE_IDS.bundleId &&
    Number(jwt.payload.exp) - Number(jwt.payload.iat) <= 60 * 60
  );
}

/** One environment of the App Store Server API. `keyPair` also signs the transactions. */
export function createFakeAppStore(
  environment: 'Production' | 'Sandbox',
  keyPair: { publicKey: KeyObject; privateKey: KeyObject }
) {
  const transactions = new Map<string, Record<string, unknown>>();

  const router = Router().get('/inApps/v1/transactions/:id', async (request, response) => {
    if (!(await isAuthorised(request.get('Authorization') ?? '', keyPair.publicKey))) {
      return response.status(401).send('Unauthenticated');
    }
    const transaction = transactions.get(request.params.id);
    if (!transaction) {
      return response
        .status(404)
        .json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const jws = new SignJWT(transaction).setProtectedHeader({ alg: 'ES256' });
    return response.json({ signedTransactionInfo: await jws.sign(keyPair.privateKey) });
  });

  /** Records a purchase of 10 credits and returns its transaction id. */
  function addPurchase(userId: string, overrides: object = {}): string {
    const transactionId = String(randomInt(2 ** 47));
    transactions.set(transactionId, {
      transactionId,
      bundleId: APP_STORE_IDS.bundleId,
      productId: 'credits_10',
      type: 'Consumable',
      quantity: 1,
      purchaseDate: Date.now(),
      environment,
      appAccountToken: userId,
      ...overrides,
    });
    return transactionId;
  }

  return { router, addPurchase };
}

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../../config';
import { ApiError } from '../../http/apiError';
import type { StorePurchase } from '../receiptVerifier';
import { parseSigningKey } from './signingKey';
import { type FetchPurchase, sendStoreRequest, type StoreResponse } from './storeRequest';

type Environment = 'Production' | 'Sandbox';

const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_ID_NOT_FOUND = 4040010;

const errorBodySchema = z.object({ errorCode: z.number() });
const successBodySchema = z.object({ signedTransactionInfo: z.string() });
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  quantity: z.number(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

function getErrorCode({ body }: StoreResponse): number | undefined {
  return errorBodySchema.safeParse(body).data?.errorCode;
}

function parsePurchase(
  response: StoreResponse,
  bundleId: string,
  environment: Environment
): StorePurchase {
  const errorCode = getErrorCode(response);
  if (errorCode === INVALID_TRANSACTION_ID || errorCode === TRANSACTION_ID_NOT_FOUND) {
    throw new ApiError(
      'receipt_invalid',
      `App Store rejected purchaseToken with errorCode ${errorCode}`
    );
  }
  if (response.status !== 200) {
    throw new Error(
      `App Store ${environment} returned status ${response.status}, errorCode ${errorCode}`
    );
  }

  // The JWS comes from Apple over TLS and never from a client, so its signature is not checked.
  const { signedTransactionInfo } = successBodySchema.parse(response.body);
  const transaction = transactionSchema.parse(decodeJwt(signedTransactionInfo));
  const expectedFields = { bundleId, environment, type: 'Consumable', quantity: 1 };
  for (const fieldName of ['bundleId', 'environment', 'type', 'quantity'] as const) {
    if (transaction[fieldName] !== expectedFields[fieldName]) {
      throw new ApiError(
        'receipt_invalid',
        `Transaction has ${fieldName} ${transaction[fieldName]}, expected ${expectedFields[fieldName]}`
      );
    }
  }
  return {
    externalRef: transaction.transactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken || null,
    state: transaction.revocationDate === undefined ? 'purchased' : 'refunded',
    isTestPurchase: environment === 'Sandbox',
  };
}

/** Reads transactions from the App Store Server API. */
export function createAppStoreClient(
  { bundleId, issuerId, keyId, privateKey }: NonNullable<Config['appStore']>,
  baseUrls: Record<Environment, string>
): FetchPurchase {
  const signingKey = parseSigningKey(privateKey, 'APP_STORE_PRIVATE_KEY');

  return async (transactionId, signal) => {
    if (!/^\d+$/.test(transactionId)) {
      throw new ApiError('receipt_invalid', 'purchaseToken is not an App Store transaction id');
    }
    const jwt = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    const fetchTransaction = (environment: Environment) =>
      sendStoreRequest(`${baseUrls[environment]}/inApps/v1/transactions/${transactionId}`, {
        headers: { Authorization: `Bearer ${jwt}` },
        signal,
      });

    const response = await fetchTransaction('Production');
    // Production returns 401 until the app's first release.
    if (response.status === 401 || getErrorCode(response) === TRANSACTION_ID_NOT_FOUND) {
      const sandboxResponse = await fetchTransaction('Sandbox');
      if (getErrorCode(sandboxResponse) !== TRANSACTION_ID_NOT_FOUND) {
        return parsePurchase(sandboxResponse, bundleId, 'Sandbox');
      }
    }
    return parsePurchase(response, bundleId, 'Production');
  };
}

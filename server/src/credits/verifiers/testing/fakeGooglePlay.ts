import { type KeyObject, randomUUID } from 'node:crypto';

import { type Response, Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';

export const PACKAGE_NAME = 'com.example.doorsill';
export const CLIENT_EMAIL = 'verifier@doorsill.example';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

function sendError(response: Response, code: number, reason: string) {
  return response.status(code).json({ error: { code, errors: [{ reason }] } });
}

/** Google's OAuth token endpoint, at `/token`, and the Google Play Developer API. */
export function createFakeGooglePlay(tokenUri: string, publicKey: KeyObject) {
  const accessTokens = new Set<string>();
  const purchases = new Map<string, object>();
  const router = Router();

  router.post('/token', urlencoded(), async ({ body }, response) => {
    const jwt = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: tokenUri,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isValidGrant =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isValidGrant) return response.status(400).json({ error: 'invalid_grant' });
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return response.json({ access_token: accessToken, expires_in: 3600, token_type: 'Bearer' });
  });

  router.get(`${PURCHASES_PATH}/productsv2/tokens/:token`, (request, response) => {
    const accessToken = request.get('Authorization')?.slice('Bearer '.length) ?? '';
    if (!accessTokens.has(accessToken)) return sendError(response, 401, 'authError');
    const purchase = purchases.get(request.params.token);
    return purchase ? response.json(purchase) : sendError(response, 404, 'purchaseTokenNotFound');
  });

  /** Records a purchase of 10 credits and returns its purchase token. */
  function addPurchase(userId: string, overrides: object = {}): string {
    const purchaseToken = `purchase.AO-J1O_${randomUUID()}`;
    purchases.set(purchaseToken, {
      kind: 'androidpublisher#productPurchaseV2',
      productLineItem: [
        { productId: 'credits_10', productOfferDetails: { quantity: 1, refundableQuantity: 1 } },
      ],
      purchaseStateContext: { purchaseState: 'PURCHASED' },
      obfuscatedExternalAccountId: userId,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...overrides,
    });
    return purchaseToken;
  }

  return { router, accessTokens, addPurchase };
}

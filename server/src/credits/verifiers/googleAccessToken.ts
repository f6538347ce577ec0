import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../../config';
import { parseSigningKey } from './signingKey';
import { sendStoreRequest } from './storeRequest';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenBodySchema = z.object({ access_token: z.string(), expires_in: z.number() });

export function createAccessTokenCache(
  serviceAccount: NonNullable<Config['googlePlay']>['serviceAccount']
) {
  const signingKey = parseSigningKey(serviceAccount.private_key, 'GOOGLE_PLAY_SERVICE_ACCOUNT');
  let cachedToken: { value: string; expiresAtMs: number } | null = null;

  async function requestAccessToken(signal: AbortSignal) {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    const { status, body } = await sendStoreRequest(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
      signal,
    });
    if (status !== 200) {
      throw new Error(`token_uri of the service account returned status ${status}`);
    }
    const { access_token: value, expires_in: lifetimeSeconds } = tokenBodySchema.parse(body);
    return { value, expiresAtMs: Date.now() + (lifetimeSeconds - EXPIRY_MARGIN_SECONDS) * 1000 };
  }

  return {
    async getAccessToken(signal: AbortSignal): Promise<string> {
      if (!cachedToken || cachedToken.expiresAtMs <= Date.now()) {
        cachedToken = await requestAccessToken(signal);
      }
      return cachedToken.value;
    },
    discardAccessToken(): void {
      cachedToken = null;
    },
  };
}

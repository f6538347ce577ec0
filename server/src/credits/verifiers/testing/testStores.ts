import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';

import { listenOnPort } from '../../../http/listen';
import { APP_STORE_IDS, createFakeAppStore } from './fakeAppStore';
import { CLIENT_EMAIL, createFakeGooglePlay, PACKAGE_NAME } from './fakeGooglePlay';

type Fault = { status: number; body?: object | string } | 'timeout' | 'disconnect';

const appStoreKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Serves both stores on loopback. `config` and `options` are for `createReceiptVerifiers`. */
export async function startTestStores() {
  const app = express();
  const httpServer = createServer(app);
  const url = `http://127.0.0.1:${await listenOnPort(httpServer, 0, '127.0.0.1')}`;
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: exportPem(googleKeyPair.privateKey),
    token_uri: `${url}/token`,
  };

  const appStore = createFakeAppStore('Production', appStoreKeyPair);
  const appStoreSandbox = createFakeAppStore('Sandbox', appStoreKeyPair);
  const googlePlay = createFakeGooglePlay(serviceAccount.token_uri, googleKeyPair.publicKey);
  // Keyed by the first path segment: production, sandbox, token or androidpublisher.
  const faults = new Map<string, Fault>();

  app.use('/:endpoint', (request, response, next) => {
    const fault = faults.get(request.params.endpoint);
    if (!fault) next();
    else if (fault === 'disconnect') request.socket.destroy();
    else if (fault !== 'timeout') response.status(fault.status).send(fault.body);
  });
  app.use('/production', appStore.router);
  app.use('/sandbox', appStoreSandbox.router);
  app.use(googlePlay.router);

  return {
    appStore,
    appStoreSandbox,
    googlePlay,
    faults,
    config: {
      appStore: { ...APP_STORE_IDS, privateKey: exportPem(appStoreKeyPair.privateKey) },
      googlePlay: { packageName: PACKAGE_NAME, serviceAccount },
    },
    options: {
      appStoreUrls: { Production: `${url}/production`, Sandbox: `${url}/sandbox` },
      googlePlayUrl: url,
      timeoutMs: 30_000,
    },
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

import { startTestServer } from '@doorsill/server/src/testing/testServer';

import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';

/** Starts a test server that accepts a test phone's receipts and its proxy's client address. */
export function startPhoneServer() {
  return startTestServer({
    receiptVerifiers: { ios: fakeReceiptVerifier },
    config: { trustProxy: 1 },
  });
}

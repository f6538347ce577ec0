import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as createRequest,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

import { listenOnPort } from '@doorsill/server/src/http/listen';

import { createNetworkFaults, type ProxyResponse } from './networkFaults';

/** Returns an address in the IPv6 documentation range. It is used only as a header value. */
function createClientAddress(): string {
  return `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
}

/** Starts a reverse proxy for `serverUrl` on the loopback interface. */
export async function startFaultProxy(serverUrl: string) {
  const { applyFault, ...faults } = createNetworkFaults();
  // A server that trusts one proxy applies its per-IP limits to each phone separately.
  const clientAddress = createClientAddress();

  async function forwardRequest(request: IncomingMessage, body: Buffer): Promise<ProxyResponse> {
    const headers = { ...request.headers, connection: 'close', 'x-forwarded-for': clientAddress };
    const options = { method: request.method, path: request.url, headers };
    const serverRequest = createRequest(serverUrl, options).end(body);
    const [response] = (await once(serverRequest, 'response')) as [IncomingMessage];
    const status = Number(response.statusCode);
    return { status, headers: response.headers, body: await buffer(response) };
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (!proxy.isReachable) throw new Error('isReachable is false');
    const requestLine = `${request.method} ${request.url}`;
    const requestBody = await buffer(request);
    proxy.requestLines.push(requestLine);
    const { status, headers, body } = await applyFault(requestLine, () =>
      forwardRequest(request, requestBody)
    );
    response.writeHead(status, headers).end(body);
  }

  const httpServer = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  const proxy = {
    ...faults,
    url: `http://127.0.0.1:${await listenOnPort(httpServer, 0, '127.0.0.1')}`,
    /** While false, every request fails before it reaches the server. */
    isReachable: true,
    /** Every request received while reachable, such as `GET /sync?since=0`. */
    requestLines: [] as string[],
    countRequests: (prefix: string): number =>
      proxy.requestLines.filter((line) => line.startsWith(prefix)).length,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  return proxy;
}

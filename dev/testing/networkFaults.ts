import type { OutgoingHttpHeaders } from 'node:http';

import { ERROR_STATUSES, type ErrorCode } from '@doorsill/domain';

import { createDeferred } from './deferred';

export interface ProxyResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | string;
}

type ForwardRequest = () => Promise<ProxyResponse>;

/** Rejects to close the connection without a response. */
type HandleRequest = (forwardRequest: ForwardRequest) => Promise<ProxyResponse>;

interface FaultOptions {
  /** The number of requests that the fault applies to; 1 by default. */
  count?: number;
}

interface Fault {
  prefix: string;
  remainingCount: number;
  handleRequest: HandleRequest;
}

/** Each fault applies to the next request whose line starts with `prefix`: `PUT /leases`. */
export function createNetworkFaults() {
  const faults: Fault[] = [];

  function addFault(prefix: string, { count = 1 }: FaultOptions, handleRequest: HandleRequest) {
    faults.push({ prefix, remainingCount: count, handleRequest });
  }

  function applyFault(requestLine: string, forwardRequest: ForwardRequest) {
    const fault = faults.find(
      ({ prefix, remainingCount }) => remainingCount > 0 && requestLine.startsWith(prefix)
    );
    if (!fault) return forwardRequest();
    fault.remainingCount -= 1;
    return fault.handleRequest(forwardRequest);
  }

  function clearFaults(): void {
    faults.length = 0;
  }

  /** The server does not receive the request. */
  function failRequest(prefix: string, options: FaultOptions = {}): void {
    addFault(prefix, options, () => Promise.reject(new Error(`Request ${prefix} was dropped`)));
  }

  /** The server commits the request, and the phone receives no response. */
  function dropResponse(prefix: string, options: FaultOptions = {}): void {
    addFault(prefix, options, async (forwardRequest) => {
      await forwardRequest();
      throw new Error(`The response to ${prefix} was dropped`);
    });
  }

  /** Responds as the API does for `code`. The server does not receive the request. */
  function respondWithError(prefix: string, code: ErrorCode, options: FaultOptions = {}): void {
    addFault(prefix, options, async () => ({
      status: ERROR_STATUSES[code],
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, message: `Injected for ${prefix}` }),
    }));
  }

  /** Responds with an HTML page, as a gateway or a captive portal does. */
  function respondWithStatus(prefix: string, status: number, options: FaultOptions = {}): void {
    addFault(prefix, options, async () => ({
      status,
      headers: { 'content-type': 'text/html' },
      body: `<h1>${status}</h1>`,
    }));
  }

  /** Holds the request before the server receives it. */
  function holdRequest(prefix: string, options: FaultOptions = {}) {
    const { waitForRelease, ...hold } = createHold();
    addFault(prefix, options, (forwardRequest) => waitForRelease().then(forwardRequest));
    return hold;
  }

  /** Holds the response after the server has committed the request. */
  function holdResponse(prefix: string, options: FaultOptions = {}) {
    const { waitForRelease, ...hold } = createHold();
    addFault(prefix, options, (forwardRequest) => forwardRequest().finally(waitForRelease));
    return hold;
  }

  return {
    applyFault,
    clearFaults,
    failRequest,
    dropResponse,
    respondWithError,
    respondWithStatus,
    holdRequest,
    holdResponse,
  };
}

function createHold() {
  const held = createDeferred();
  const released = createDeferred();

  function waitForRelease(): Promise<void> {
    held.resolve();
    return released.promise;
  }

  return { waitForRelease, waitUntilHeld: () => held.promise, release: released.resolve };
}

import { setTimeout as delay } from 'node:timers/promises';

import { randomInt, sample } from 'es-toolkit';

import { createHttpClient, HttpError } from '../../clients/httpClient.js';
import { drawBoolean } from '../random.js';

const FAULT_PROBABILITY = 0.15;
const REQUEST_TIMEOUT_MS = 10_000;
const MAX_REQUEST_DELAY_MS = 500;

/**
 * Returns the network between the servers and their callers: phones, stations, staff and the
 * gateway. A request is `{method, path, query, body, headers}`, and a reply is `{status, body}` or
 * `undefined` if none arrived.
 */
export function createNetwork(serverUrls, journal) {
  const clients = serverUrls.map((url) => createHttpClient(url));
  const backgroundRequests = [];
  let lastLatencyMs = 0;

  async function sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    const { method = 'POST', path, ...options } = request;
    const signal = AbortSignal.timeout(timeoutMs);
    const startTime = performance.now();
    try {
      const reply = await sample(clients).sendRequest(method, path, { ...options, signal });
      lastLatencyMs = performance.now() - startTime;
      return reply;
    } catch (error) {
      return error instanceof HttpError ? error : undefined;
    }
  }

  function sendDelayedRequest(request) {
    backgroundRequests.push(
      delay(randomInt(MAX_REQUEST_DELAY_MS)).then(() => sendRequest(request)),
    );
  }

  const faults = Object.entries({
    async 'reply dropped'(request) {
      await sendRequest(request);
    },
    // The disconnection cancels the handler at an arbitrary await point.
    'request aborted': (request) => sendRequest(request, randomInt(lastLatencyMs + 1)),
    'request delayed': sendDelayedRequest,
    'request duplicated'(request) {
      backgroundRequests.push(sendRequest(request));
      return sendRequest(request);
    },
  });

  return {
    sendRequest,
    sendDelayedRequest,
    async sendUnreliableRequest(request) {
      if (!drawBoolean(FAULT_PROBABILITY)) return sendRequest(request);
      const [name, injectFault] = sample(faults);
      journal.countFault(name);
      return injectFault(request);
    },
    waitForBackgroundRequests: () => Promise.all(backgroundRequests),
  };
}

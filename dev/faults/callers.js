import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { randomInt } from 'es-toolkit';

import { signWebhook } from '../sandbox/webhooks.js';
import { drawBoolean } from './random.js';

const OUTCOME_TIMEOUT_MS = 180_000;
const MAX_RETRY_DELAY_MS = 200;
const REPLAY_PROBABILITY = 0.1;
/** The scenarios send only well-formed and authenticated requests. */
const UNEXPECTED_STATUSES = [400, 401, 403];

export const buildBearerHeaders = (token) => ({ Authorization: `Bearer ${token}` });

const isDefinite = (reply) =>
  reply?.status < 500 && reply.status !== 429 && reply.body.code !== 'idempotency_key_in_flight';

function getOutcome({ status, body }) {
  if (body.code === 'idempotency_key_voided') return 'voided';
  return status < 300 && (body.accepted ?? body.approved ?? true) ? 'accepted' : 'refused';
}

/** Returns the reply that a repeat of the resolved key's request would get. */
function convertResolution({ state, responseStatus, responseBody }) {
  if (state === 'voided') return { status: 409, body: { code: 'idempotency_key_voided' } };
  return { status: responseStatus, body: responseBody };
}

/** Returns the protocols by which callers learn the outcome of a request over `network`. */
export function createCallers({ network, journal, webhookSecret }) {
  /** Repeats `request` until its reply is definite. */
  async function fetchReply(request) {
    const deadline = Date.now() + OUTCOME_TIMEOUT_MS;
    let reply = await network.sendUnreliableRequest(request);
    while (!isDefinite(reply) && Date.now() < deadline) {
      await delay(randomInt(MAX_RETRY_DELAY_MS));
      reply = await network.sendUnreliableRequest(request);
    }
    if (isDefinite(reply) && !UNEXPECTED_STATUSES.includes(reply.status)) return reply;
    throw new Error(`${request.path} ended with ${reply?.status}: ${JSON.stringify(reply?.body)}`);
  }

  async function verifyReplay(request, firstReply) {
    const [expected, actual] = [firstReply, await fetchReply(request)].map(({ status, body }) => [
      status,
      body.id ?? body.code ?? body.reason,
    ]);
    if (isDeepStrictEqual(actual, expected)) return;
    journal.replayViolations.push(`${request.path} gave [${expected}], and its repeat [${actual}]`);
  }

  /** Returns the body of an accepted operation, and otherwise `undefined`. */
  function recordReply(operation, reply) {
    const outcome = getOutcome(reply);
    journal.recordOperation({ ...operation, outcome });
    return outcome === 'accepted' ? { ...reply.body } : undefined;
  }

  /** After an unknown outcome, the app resolves the key. Other clients send the request again. */
  async function fetchPaymentReply(request, key) {
    const reply = await network.sendUnreliableRequest(request);
    if (isDefinite(reply) && !UNEXPECTED_STATUSES.includes(reply.status)) return reply;
    if (isDefinite(reply) || drawBoolean(0.3)) return fetchReply(request);
    const path = `/idempotency-keys/${key}/resolve`;
    return convertResolution((await fetchReply({ path, headers: request.headers })).body);
  }

  return {
    fetchReply,

    /** Returns the lookup, or `undefined` if it failed. A lookup moves no money. */
    async fetchLookup(driver, path, query) {
      const { headers } = driver;
      const reply = await network.sendRequest({ method: 'GET', path, query, headers });
      if (reply?.status === 200) return reply.body;
      return delay(randomInt(MAX_RETRY_DELAY_MS));
    },

    /** Sends a request that is idempotent through the state of its resource. */
    async sendCommand({ headers }, { path, body, ...operation }) {
      return recordReply(operation, await fetchReply({ path, body, headers }));
    },

    async sendPayment(driver, { path, body, ...operation }) {
      const key = randomUUID();
      const headers = { ...driver.headers, 'Idempotency-Key': key };
      const request = { path, headers, body: { ...body, pin: driver.pin } };
      const reply = await fetchPaymentReply(request, key);
      if (getOutcome(reply) === 'voided' || drawBoolean(REPLAY_PROBABILITY)) {
        await verifyReplay(request, reply);
      }
      return recordReply({ ...operation, key }, reply);
    },

    async sendWebhook(event, { body, ...operation }) {
      const headers = signWebhook(webhookSecret, randomUUID(), JSON.stringify(body));
      const request = { path: `/webhooks/${event}`, headers, body };
      const reply = await fetchReply(request);
      if (drawBoolean(REPLAY_PROBABILITY)) await verifyReplay(request, reply);
      // This copy arrives among the scenario's later events.
      if (drawBoolean(REPLAY_PROBABILITY)) network.sendDelayedRequest(request);
      return recordReply(operation, reply);
    },
  };
}

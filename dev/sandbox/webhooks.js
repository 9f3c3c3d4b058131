import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { Webhook } from 'standardwebhooks';

import { createHttpClient, HttpError } from '../clients/httpClient.js';

const RETRY_DELAYS_MS = [100, 200, 400, 800, 1600, 3200, 6400];

function isRetryable(error) {
  return !(error instanceof HttpError) || error.status >= 500 || error.status === 429;
}

/** Returns the Standard Webhooks headers for the JSON text `payload`. */
export function signWebhook(secret, webhookId, payload) {
  const timestamp = new Date();
  return {
    'webhook-id': webhookId,
    'webhook-timestamp': String(Math.floor(timestamp / 1000)),
    'webhook-signature': new Webhook(secret).sign(webhookId, timestamp, payload),
  };
}

/**
 * Returns `sendWebhook(event, body)`, which posts to `/webhooks/{event}` and resolves to the
 * response body. Attempts rotate over `apiUrls`; a transport error, a 429 or a 5xx is retried.
 */
export function createWebhookSender({ apiUrls, secret, switches, signal }) {
  const clients = apiUrls.map((apiUrl) => createHttpClient(`${apiUrl}/webhooks/`));
  let attemptCount = 0;

  function postWebhook(event, body, webhookId) {
    const headers = signWebhook(secret, webhookId, JSON.stringify(body));
    return clients[attemptCount++ % clients.length].post(event, body, { headers });
  }

  async function deliverWebhook(event, body, webhookId) {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await postWebhook(event, body, webhookId);
      } catch (error) {
        if (!isRetryable(error)) throw error;
        await delay(delayMs, undefined, { signal });
      }
    }
    return postWebhook(event, body, webhookId);
  }

  return async function sendWebhook(event, body) {
    const webhookId = randomUUID();
    const deliveries = Array.from({ length: switches.get('areWebhooksRepeated') ? 2 : 1 }, () =>
      deliverWebhook(event, body, webhookId),
    );
    const [responseBody] = await Promise.all(deliveries);
    return responseBody;
  };
}

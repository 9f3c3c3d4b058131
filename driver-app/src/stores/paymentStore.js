import { createPersistedStore } from './createPersistedStore';

/**
 * A payment whose outcome the driver has not seen yet. It never holds the PIN or the request body.
 *
 * @typedef {object} PaymentAttempt
 * @property {string} idempotencyKey
 * @property {'sending' | 'unknown' | 'completed' | 'failed'} status
 * @property {{ label: string, recipient: string, amountCents: number }} summary
 * @property {{ name: string, idParam?: string }} resultRoute
 * @property {number} requestedAt Server time in milliseconds.
 * @property {string} [resultId] The `id` in the response of a completed attempt.
 * @property {string} [refusalTitle] Why the server refused. Absent if the request never ran.
 */

function toOutcome({ state, responseStatus, responseBody }) {
  if (state === 'voided') {
    return { status: 'failed' };
  }
  return responseStatus < 400
    ? { status: 'completed', resultId: responseBody.id }
    : { status: 'failed', refusalTitle: responseBody.title };
}

/** The response to an attempt that was being sent when the app was killed is lost. */
function restoreAttempt(attempt) {
  return attempt.status === 'sending' ? { ...attempt, status: 'unknown' } : attempt;
}

function createPaymentState(set) {
  const updateAttempt = (idempotencyKey, changes) =>
    set(({ attempts }) => ({
      attempts: attempts.map((attempt) =>
        attempt.idempotencyKey === idempotencyKey ? { ...attempt, ...changes } : attempt,
      ),
    }));

  return {
    /** @type {PaymentAttempt[]} */
    attempts: [],

    addAttempt: (attempt) =>
      set(({ attempts }) => ({ attempts: [...attempts, { ...attempt, status: 'sending' }] })),
    markUnknown: (idempotencyKey) => updateAttempt(idempotencyKey, { status: 'unknown' }),
    applyResolution: (idempotencyKey, resolution) =>
      updateAttempt(idempotencyKey, toOutcome(resolution)),
    removeAttempt: (idempotencyKey) =>
      set(({ attempts }) => ({
        attempts: attempts.filter((attempt) => attempt.idempotencyKey !== idempotencyKey),
      })),
  };
}

export function createPaymentStore(accountStorage) {
  return createPersistedStore(createPaymentState, {
    name: 'payments',
    // A new version needs a `migrate` function: attempts cannot be fetched again.
    version: 1,
    storage: accountStorage,
    merge: (stored, state) => ({ ...state, attempts: stored?.attempts?.map(restoreAttempt) ?? [] }),
  });
}

export const selectUnknownAttempts = (state) =>
  state.attempts.filter((attempt) => attempt.status === 'unknown');

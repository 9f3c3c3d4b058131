import { selectUnknownAttempts } from '../stores/paymentStore';
import { calculateBackoffMs } from './backoff';

/**
 * Calls `retry` with backoff while the server is failing or a payment's outcome is unknown.
 * Returns the function that stops it.
 */
export function startRecovery({ stores, retry }) {
  let isStopped = false;
  let retryCount = 0;
  let timer = null;

  function isRetryNeeded() {
    return (
      stores.connection.getState().failure !== null ||
      selectUnknownAttempts(stores.payments.getState()).length > 0
    );
  }

  async function runRetry() {
    await retry();
    retryCount += 1;
    timer = null;
    scheduleRetry();
  }

  function scheduleRetry() {
    if (isStopped || timer !== null) {
      return;
    }
    if (isRetryNeeded()) {
      timer = setTimeout(runRetry, calculateBackoffMs(retryCount));
    } else {
      retryCount = 0;
    }
  }

  const unsubscribeFromConnection = stores.connection.subscribe(scheduleRetry);
  const unsubscribeFromPayments = stores.payments.subscribe(scheduleRetry);
  scheduleRetry();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromConnection();
    unsubscribeFromPayments();
  };
}

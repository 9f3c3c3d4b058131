const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay. Its jitter spreads the phones' retries after a server restart. */
export function calculateBackoffMs(retryCount) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

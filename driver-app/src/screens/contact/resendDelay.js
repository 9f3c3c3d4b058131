export const RESEND_DELAY_SECONDS = 30;

/** Rethrows `error` unless it only says that a code was sent moments ago. That code is still good. */
export function ignoreResendRefusal(error) {
  if (error.code !== 'rate_limited' || error.retryAfterSeconds > RESEND_DELAY_SECONDS) {
    throw error;
  }
}

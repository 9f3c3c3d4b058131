import { createHttpClient } from './httpClient.js';

/** Returns a client for the sandbox's control API. `get` and `post` take paths under `/control`. */
export function createControlClient(sandboxUrl) {
  const { get, post } = createHttpClient(`${sandboxUrl}/control`);

  return {
    get,
    post,
    createDriver: (options = {}) => post('/drivers', options),
    createStation: (options = {}) => post('/stations', options),
    createStaff: (options = {}) => post('/staff', options),
    sendIncomingPix: (transfer) => post('/incoming-pix', transfer),
    settleFuelOrder: (orderId, settlement) => post(`/fuel-orders/${orderId}/settle`, settlement),
    advanceClock: (advanceSeconds) => post('/clock', { advanceSeconds }),
    setSwitches: (values) => post('/switches', values),

    /** Waits for a code sent to `contact` that no earlier call has returned. */
    async readVerificationCode(contact) {
      const { verificationCode } = await post('/verification-codes/read', { contact });
      return verificationCode;
    },
  };
}

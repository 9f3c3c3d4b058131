import { createHttpClient } from './httpClient.js';

/** Returns a client for the sandbox's control API. `get` and `post` take paths under `/control`. */
export function createControlClient(sandboxUrl) {
  const { get, post } = createHttpClient(`${sandboxUrl}/control`);

  return {
    get,
    post,
    createDriver: (options = {}) => post('/drivers', options),
    createStation: (options = {}) => post('/stations', options),
    createAtm: (options = {}) => post('/atms', options),
    createStaff: (options = {}) => post('/staff', options),
    sendIncomingPix: (transfer) => post('/incoming-pix', transfer),
    startFuelOrder: (orderId) => post(`/fuel-orders/${orderId}/start`),
    settleFuelOrder: (orderId, settlement) => post(`/fuel-orders/${orderId}/settle`, settlement),
    cancelFuelOrder: (orderId) => post(`/fuel-orders/${orderId}/cancel`),
    reverseFuelOrder: (orderId) => post(`/fuel-orders/${orderId}/reverse`),
    redeemFuelCode: (redemption) => post('/fuel-codes/redeem', redemption),
    getLocationSnapshot: () => get('/location-snapshot'),
    advanceClock: (advanceSeconds) => post('/clock', { advanceSeconds }),

    /** Moves the clock, in either direction, to `time` or under a second after it. */
    async setClock(time) {
      const { currentTime } = await get('/clock');
      const advanceSeconds = Math.ceil((new Date(time) - new Date(currentTime)) / 1000);
      return post('/clock', { advanceSeconds });
    },

    setSwitches: (values) => post('/switches', values),

    /** Waits for a code sent to `contact` that no earlier call has returned. */
    async readVerificationCode(contact) {
      const { verificationCode } = await post('/verification-codes/read', { contact });
      return verificationCode;
    },
  };
}

import { getAccount } from '../api/account';
import { resolveIdempotencyKey } from '../api/idempotencyKeys';
import { selectUnknownAttempts } from '../stores/paymentStore';

/**
 * Returns the functions that bring the phone's data up to date. None of them rejects: the API
 * client reports failures to the connection store, which puts the app in read-only mode.
 */
export function createSync({ api, queryClient, stores }) {
  let lastRequestNumber = 0;
  let lastAppliedRequestNumber = 0;

  /** A code that was stored while the request was in flight is newer than `account`. */
  function removeEndedFuelCode(account, reservationIdAtRequest) {
    const storedId = stores.fuelCode.getState().reservation?.id;
    if (
      storedId &&
      storedId === reservationIdAtRequest &&
      storedId !== account.openFuelReservationId
    ) {
      stores.fuelCode.setState({ reservation: null });
    }
  }

  async function refreshAccount() {
    const { ownerId } = stores.session.getState();
    const reservationId = stores.fuelCode.getState().reservation?.id;
    if (!ownerId) {
      return;
    }
    lastRequestNumber += 1;
    const requestNumber = lastRequestNumber;
    // Responses can arrive out of order, or after their session has ended.
    const isCurrent = () =>
      requestNumber > lastAppliedRequestNumber && ownerId === stores.session.getState().ownerId;

    try {
      const account = await getAccount(api);
      if (isCurrent()) {
        lastAppliedRequestNumber = requestNumber;
        stores.account.getState().setAccount(account);
        removeEndedFuelCode(account, reservationId);
        stores.connection.setState({ failure: null });
      }
    } catch (error) {
      if (isCurrent()) {
        stores.connection.getState().reportFailure(error);
      }
    }
  }

  async function resolveAttempt({ idempotencyKey }) {
    const resolution = await resolveIdempotencyKey(api, idempotencyKey);
    await stores.payments.getState().applyResolution(idempotencyKey, resolution);
  }

  async function refreshMatchingData(queryFilters) {
    const unknownAttempts = selectUnknownAttempts(stores.payments.getState());
    if (unknownAttempts.length > 0) {
      // Outcomes come first, so that the balance read next includes them.
      await Promise.allSettled(unknownAttempts.map(resolveAttempt));
    }
    await Promise.all([refreshAccount(), queryClient.invalidateQueries(queryFilters)]);
  }

  return {
    refreshAccount,

    /** Resolves unknown payments, then refreshes the account and every query on screen. */
    refreshData: () => refreshMatchingData({}),

    /** Skips queries that failed with a 5xx, so one broken endpoint cannot keep the app read-only. */
    recoverData: () =>
      refreshMatchingData({ predicate: (query) => !query.state.error?.isServerError }),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import BoldText from '../components/BoldText';
import { openAboveTabs } from '../navigation/openAboveTabs';
import { buildResultRoute, buildStatusRoute } from '../navigation/paymentDestinations';
import { selectServerTime } from '../stores/accountStore';
import { selectUnknownAttempts } from '../stores/paymentStore';
import { formatCents } from '../utils/money';
import { usePaymentRestriction } from './usePaymentRestriction';
import { usePinPrompt } from './usePinPrompt';
import { useServices } from './useServices';

const REPEATED_PAYMENT_RESTRICTION = {
  cause: 'repeated_payment',
  title: 'Um pagamento igual ainda está processando.',
  message: 'Espere a resposta, no Início, antes de pagar de novo.',
};

function hasUnknownAttempt(paymentState, { recipient, amountCents }) {
  return selectUnknownAttempts(paymentState).some(
    ({ summary }) => summary.recipient === recipient && summary.amountCents === amountCents,
  );
}

/**
 * The phone's HTTP stack resends a request whose connection drops. A 429 comes before the server
 * reads the idempotency key, so it can answer the second copy of a payment that went through.
 */
function needsResolution(error) {
  return error.isOutcomeUnknown || error.code === 'rate_limited';
}

/**
 * The only way in which the app moves or holds money.
 *
 * The attempt and its idempotency key are stored before the request is sent. If no definite answer
 * arrives, the attempt stays stored and "Processando" opens; `offline/sync.js` then asks the server
 * what became of the key, after a restart too. A request is never sent a second time.
 *
 * @param {object} options
 * @param {{ label: string, recipient: string, amountCents: number }} options.summary
 * @param {(api: object, credentials: { pin: string, idempotencyKey: string }) => Promise<object>} options.request
 * @param {{ name: string, idParam?: string }} options.resultRoute Opens with the response's `id` in
 *   the parameter `idParam`, and must load from that alone.
 * @param {(response: object) => unknown} [options.onSuccess] Does not run if the response is lost.
 */
export function usePayment({ summary, request, resultRoute, onSuccess }) {
  const { api, device, stores } = useServices();
  const navigation = useNavigation();
  const { addAttempt, markUnknown, removeAttempt } = stores.payments.getState();
  const isRepeated = useStore(stores.payments, (state) => hasUnknownAttempt(state, summary));
  const restriction = usePaymentRestriction() ?? (isRepeated ? REPEATED_PAYMENT_RESTRICTION : null);

  async function showResult(idempotencyKey, response) {
    try {
      await removeAttempt(idempotencyKey);
      await onSuccess?.(response);
    } finally {
      // The money has moved, so no local failure may leave the driver on the payment form.
      device.haptics.playSuccess();
      openAboveTabs(navigation, buildResultRoute(resultRoute, response.id));
    }
  }

  async function handleFailure(idempotencyKey, error) {
    if (!needsResolution(error)) {
      await removeAttempt(idempotencyKey);
      throw error;
    }
    openAboveTabs(navigation, buildStatusRoute(idempotencyKey));
    await markUnknown(idempotencyKey);
  }

  async function sendRequest(pin) {
    const idempotencyKey = device.createUuid();
    const requestedAt = selectServerTime(stores.account.getState());
    let response;
    try {
      await addAttempt({ idempotencyKey, summary, resultRoute, requestedAt });
      response = await request(api, { pin, idempotencyKey });
    } catch (error) {
      return handleFailure(idempotencyKey, error);
    }
    return showResult(idempotencyKey, response);
  }

  const description = (
    <>
      <BoldText>{formatCents(summary.amountCents)}</BoldText> · {summary.label} {summary.recipient}
    </>
  );
  return usePinPrompt({ description, restriction, sendRequest });
}

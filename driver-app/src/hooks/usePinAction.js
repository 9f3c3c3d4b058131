import { usePinRestriction } from './usePaymentRestriction';
import { usePinPrompt } from './usePinPrompt';
import { useServices } from './useServices';

/**
 * Confirms `request(api, { pin })` with the PIN sheet. For anything that moves or holds money, use
 * `usePayment`.
 */
export function usePinAction({ description, request, onSuccess }) {
  const { api, device } = useServices();

  async function sendRequest(pin) {
    const response = await request(api, { pin });
    device.haptics.playSuccess();
    await onSuccess?.(response);
  }

  return usePinPrompt({ description, restriction: usePinRestriction(), sendRequest });
}

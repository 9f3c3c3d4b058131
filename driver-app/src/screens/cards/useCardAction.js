import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { usePinAction } from '../../hooks/usePinAction';
import { useServices } from '../../hooks/useServices';

/**
 * `usePinAction` for a change to a card, which also needs an active account. The PIN sheet stays
 * open until the screen behind it shows the change.
 */
export function useCardAction({ description, request, onSuccess }) {
  const { sync } = useServices();
  const restriction = usePaymentRestriction();
  const action = usePinAction({
    description,
    request,
    async onSuccess() {
      await sync.refreshData();
      onSuccess();
    },
  });
  return { ...action, restriction, isDisabled: restriction !== null };
}

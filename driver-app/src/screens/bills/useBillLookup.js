import { useNavigation } from '@react-navigation/native';

import { lookUpBill } from '../../api/bills';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDevice } from '../../hooks/useDevice';

export function getReviewRouteName(lookup) {
  return lookup.amountRange ? 'BillAmount' : 'BillReview';
}

/** `start(boletoCode)` finds a bill and calls `onFound(lookup)`. By default its review opens. */
export function useBillLookup(onFound) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { mutate, reset, error, isPending, variables } = useApiMutation({
    request: lookUpBill,
    onError: () => haptics.playError(),
  });

  function handleSuccess(lookup) {
    if (!navigation.isFocused()) return;
    if (onFound) onFound(lookup);
    else navigation.navigate(getReviewRouteName(lookup), { lookup });
  }

  const start = (boletoCode) => mutate(boletoCode, { onSuccess: handleSuccess });
  return { start, retry: () => start(variables), reset, error, isPending };
}

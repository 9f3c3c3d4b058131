import { useNavigation } from '@react-navigation/native';

import { lookUpBill } from '../../api/bills';
import { useLookup } from '../../hooks/useLookup';

export function getReviewRouteName(lookup) {
  return lookup.amountRange ? 'BillAmount' : 'BillReview';
}

/** `useLookup` for a boleto code. Without `onFound`, the bill's review opens. */
export function useBillLookup(onFound) {
  const navigation = useNavigation();
  const openReview = (lookup) => navigation.navigate(getReviewRouteName(lookup), { lookup });
  return useLookup(lookUpBill, onFound ?? openReview);
}

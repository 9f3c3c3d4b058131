import { usePreference } from '../../hooks/usePreference';
import { formatCents, HIDDEN_AMOUNT } from '../../utils/money';

/** Returns a `formatCents` that masks the amount while the balance is hidden. */
export function useAmountFormatter() {
  const [isBalanceHidden] = usePreference('isBalanceHidden');
  return (cents) => (isBalanceHidden ? HIDDEN_AMOUNT : formatCents(cents));
}

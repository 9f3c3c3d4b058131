import ArrowRight from 'lucide-react-native/icons/arrow-right';

import AmountEntry from '../../components/AmountEntry';
import ScreenLayout from '../../components/ScreenLayout';
import { useAccount } from '../../hooks/useAccount';
import { formatCents } from '../../utils/money';
import { getFundsError } from '../payment/funds';
import PinActionFooter from '../payment/PinActionFooter';

/**
 * A whole screen that takes the amount to hold for fuel and confirms `payment` with the PIN.
 * `blocker` is a banner that says why the hold cannot be made. `children` go above the amount, and
 * the remaining props to AmountEntry.
 */
export default function FuelHoldLayout({
  title,
  subtitle,
  actionLabel,
  payment,
  blocker,
  cents,
  onChange,
  children,
  ...amountEntryProps
}) {
  const account = useAccount();
  const fundsError = getFundsError(cents, account);

  function changeAmount(newCents) {
    payment.clearError();
    onChange(newCents);
  }

  const footer = (
    <PinActionFooter
      action={payment}
      label={actionLabel}
      trailingIcon={ArrowRight}
      isDisabled={Boolean(blocker) || cents === 0 || fundsError !== null}
    />
  );

  return (
    <ScreenLayout title={title} subtitle={subtitle} footer={footer}>
      {blocker}
      {children}
      <AmountEntry
        label="Abastecer até"
        cents={cents}
        caption={account && `Disponível: ${formatCents(account.availableCents)}`}
        error={fundsError}
        note="Você só paga o que entrar no tanque."
        onChange={changeAmount}
        {...amountEntryProps}
      />
    </ScreenLayout>
  );
}

import ArrowRight from 'lucide-react-native/icons/arrow-right';

import AmountEntry from '../../components/AmountEntry';
import Button from '../../components/Button';
import ScreenLayout from '../../components/ScreenLayout';
import { useAccount } from '../../hooks/useAccount';
import { formatCents, formatWholeReais } from '../../utils/money';
import PaymentAlert from '../payment/PaymentAlert';
import PinSheet from '../payment/PinSheet';

export function createAmountPreset(cents) {
  return { label: formatWholeReais(cents), cents };
}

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
  const exceedsBalance = account !== null && cents > account.availableCents;

  function changeAmount(newCents) {
    payment.clearError();
    onChange(newCents);
  }

  const footer = (
    <>
      <PaymentAlert payment={payment} />
      <Button
        label={actionLabel}
        trailingIcon={ArrowRight}
        isDisabled={payment.isDisabled || Boolean(blocker) || cents === 0 || exceedsBalance}
        onPress={payment.requestPin}
      />
    </>
  );

  return (
    <ScreenLayout title={title} subtitle={subtitle} footer={footer}>
      {blocker}
      {children}
      <AmountEntry
        label="Abastecer até"
        cents={cents}
        caption={account && `Disponível: ${formatCents(account.availableCents)}`}
        error={exceedsBalance ? 'Saldo insuficiente' : null}
        note="Você só paga o que entrar no tanque."
        onChange={changeAmount}
        {...amountEntryProps}
      />
      <PinSheet {...payment.pinSheetProps} />
    </ScreenLayout>
  );
}

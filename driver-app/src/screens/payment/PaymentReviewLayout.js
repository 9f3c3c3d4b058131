import Button from '../../components/Button';
import ScreenLayout from '../../components/ScreenLayout';
import Spacer from '../../components/Spacer';
import PaymentAlert from './PaymentAlert';
import PinSheet from './PinSheet';

/**
 * A whole screen that confirms a `payment` which cites a lookup. Once that lookup has expired, it
 * offers `onRenew`, which starts `renewal`, a `useLookup`. `footnote` shows while there is no error.
 */
export default function PaymentReviewLayout({
  title,
  actionLabel,
  payment,
  amountError,
  renewal,
  onRenew,
  footnote,
  children,
}) {
  // The debit can reach the balance before the response does, while the PIN sheet is still open.
  const isAmountRefused = amountError !== null && !payment.pinSheetProps.isVisible;
  const error = renewal.error ?? payment.error ?? (isAmountRefused ? { title: amountError } : null);

  const footer = (
    <>
      <PaymentAlert payment={{ ...payment, error }} />
      {payment.error?.code === 'lookup_not_found' ? (
        <Button label="Conferir de novo" isLoading={renewal.isPending} onPress={onRenew} />
      ) : (
        <Button
          label={actionLabel}
          isDisabled={payment.isDisabled || isAmountRefused}
          onPress={payment.requestPin}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title={title} footer={footer}>
      {children}
      <Spacer />
      {!error && footnote}
      <PinSheet {...payment.pinSheetProps} />
    </ScreenLayout>
  );
}

import { sendPix } from '../../../api/pixTransfers';
import Button from '../../../components/Button';
import ScreenLayout from '../../../components/ScreenLayout';
import Spacer from '../../../components/Spacer';
import { useAccount } from '../../../hooks/useAccount';
import { usePayment } from '../../../hooks/usePayment';
import { formatCents } from '../../../utils/money';
import BalanceAfterPayment from '../../payment/BalanceAfterPayment';
import PaymentAlert from '../../payment/PaymentAlert';
import PinSheet from '../../payment/PinSheet';
import TransferNotices from './TransferNotices';
import { getFundsError, getLimitError } from './transferRules';
import TransferSummary from './TransferSummary';
import { usePixLookup } from './usePixLookup';

export default function PixConfirmScreen({ navigation, route }) {
  const { lookup, source, message } = route.params;
  const { lookupId } = lookup;
  const amountCents = lookup.isAmountFixed ? lookup.amountCents : route.params.amountCents;
  const account = useAccount();
  const payment = usePayment({
    summary: { label: 'Pix para', recipient: lookup.name, amountCents },
    request: (api, { pin, idempotencyKey }) =>
      sendPix(api, { lookupId, amountCents, message, pin }, idempotencyKey),
    resultRoute: { name: 'Receipt', idParam: 'transactionId' },
  });
  const renewal = usePixLookup((params) => {
    payment.clearError();
    navigation.setParams(params);
  });

  // The debit can reach the balance before the response does, while the PIN sheet is still open.
  const amountError = payment.pinSheetProps.isVisible
    ? null
    : (getFundsError(amountCents, account) ?? getLimitError(amountCents, lookup.limit));
  const error = renewal.error ?? payment.error ?? (amountError && { title: amountError });

  const footer = (
    <>
      <PaymentAlert payment={{ ...payment, error }} />
      {payment.error?.code === 'lookup_not_found' ? (
        <Button
          label="Conferir de novo"
          isLoading={renewal.isPending}
          onPress={() => renewal.start(source)}
        />
      ) : (
        <Button
          label={`Enviar ${formatCents(amountCents)}`}
          isDisabled={payment.isDisabled || amountError !== null}
          onPress={payment.requestPin}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title="Confirmar Pix" footer={footer}>
      <TransferNotices lookup={lookup} amountCents={amountCents} />
      <TransferSummary lookup={lookup} amountCents={amountCents} message={message} />
      <Spacer />
      {!error && <BalanceAfterPayment label="Saldo depois do Pix" amountCents={amountCents} />}
      <PinSheet {...payment.pinSheetProps} />
    </ScreenLayout>
  );
}

import { sendPix } from '../../../api/pixTransfers';
import { useAccount } from '../../../hooks/useAccount';
import { usePayment } from '../../../hooks/usePayment';
import { formatCents } from '../../../utils/money';
import BalanceAfterPayment from '../../payment/BalanceAfterPayment';
import { getFundsError } from '../../payment/funds';
import PaymentReviewLayout from '../../payment/PaymentReviewLayout';
import TransferNotices from './TransferNotices';
import { getLimitError } from './transferRules';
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

  return (
    <PaymentReviewLayout
      title="Confirmar Pix"
      actionLabel={`Enviar ${formatCents(amountCents)}`}
      payment={payment}
      amountError={getFundsError(amountCents, account) ?? getLimitError(amountCents, lookup.limit)}
      renewal={renewal}
      onRenew={() => renewal.startLookup(source)}
      footnote={<BalanceAfterPayment label="Saldo depois do Pix" amountCents={amountCents} />}
    >
      <TransferNotices lookup={lookup} amountCents={amountCents} />
      <TransferSummary lookup={lookup} amountCents={amountCents} message={message} />
    </PaymentReviewLayout>
  );
}

import { useState } from 'react';

import { payBill } from '../../../api/bills';
import AppText from '../../../components/AppText';
import { useAccount } from '../../../hooks/useAccount';
import { usePayment } from '../../../hooks/usePayment';
import { formatCents } from '../../../utils/money';
import BalanceAfterPayment from '../../payment/BalanceAfterPayment';
import { getFundsError } from '../../payment/funds';
import PaymentReviewLayout from '../../payment/PaymentReviewLayout';
import { useBillCacheWriter } from '../schedules/useBills';
import { useBillLookup } from '../useBillLookup';
import BillNotices from './BillNotices';
import BillSummary from './BillSummary';
import PaymentDateOptions from './PaymentDateOptions';

export default function BillReviewScreen({ navigation, route }) {
  const { lookup, amountCents = lookup.totalCents } = route.params;
  const { lookupId, payee } = lookup;
  const account = useAccount();
  const [scheduledFor, setScheduledFor] = useState(null);
  const payment = usePayment({
    summary: {
      label: scheduledFor ? 'Agendamento para' : 'Conta de',
      recipient: payee,
      amountCents,
    },
    request: (api, { pin, idempotencyKey }) =>
      payBill(api, { lookupId, amountCents, scheduledFor, pin }, idempotencyKey),
    resultRoute: { name: 'Bill', idParam: 'billId' },
    onSuccess: useBillCacheWriter(),
  });
  const renewal = useBillLookup((newLookup) => {
    payment.clearError();
    navigation.setParams({ lookup: newLookup });
  });

  function changeDate(date) {
    payment.clearError();
    setScheduledFor(date);
  }

  const footnote = scheduledFor ? (
    <AppText variant="detail" align="center">
      Nada sai do seu saldo até o dia agendado.
    </AppText>
  ) : (
    <BalanceAfterPayment label="Saldo depois do pagamento" amountCents={amountCents} />
  );

  return (
    <PaymentReviewLayout
      title="Pagar conta"
      actionLabel={`${scheduledFor ? 'Agendar' : 'Pagar'} ${formatCents(amountCents)}`}
      payment={payment}
      amountError={scheduledFor ? null : getFundsError(amountCents, account)}
      renewal={renewal}
      onRenew={() => renewal.startLookup(lookup.digitableLine)}
      footnote={footnote}
    >
      <BillNotices lookup={lookup} clearingDate={scheduledFor ?? lookup.clearingDate} />
      <BillSummary lookup={lookup} totalCents={amountCents} />
      <PaymentDateOptions lookup={lookup} scheduledFor={scheduledFor} onChange={changeDate} />
    </PaymentReviewLayout>
  );
}

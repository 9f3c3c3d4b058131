import { useState } from 'react';

import { payBill } from '../../../api/bills';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ScreenLayout from '../../../components/ScreenLayout';
import Spacer from '../../../components/Spacer';
import { useAccount } from '../../../hooks/useAccount';
import { usePayment } from '../../../hooks/usePayment';
import { formatCents } from '../../../utils/money';
import BalanceAfterPayment from '../../payment/BalanceAfterPayment';
import PaymentAlert from '../../payment/PaymentAlert';
import PinSheet from '../../payment/PinSheet';
import { getFundsError } from '../../pix/send/transferRules';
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

  // The debit can reach the balance before the response does, while the PIN sheet is still open.
  const needsFunds = !scheduledFor && !payment.pinSheetProps.isVisible;
  const fundsError = needsFunds ? getFundsError(amountCents, account) : null;
  const error = renewal.error ?? payment.error ?? (fundsError && { title: fundsError });

  function changeDate(date) {
    payment.clearError();
    setScheduledFor(date);
  }

  const footer = (
    <>
      <PaymentAlert payment={{ ...payment, error }} />
      {payment.error?.code === 'lookup_not_found' ? (
        <Button
          label="Conferir de novo"
          isLoading={renewal.isPending}
          onPress={() => renewal.start(lookup.digitableLine)}
        />
      ) : (
        <Button
          label={`${scheduledFor ? 'Agendar' : 'Pagar'} ${formatCents(amountCents)}`}
          isDisabled={payment.isDisabled || fundsError !== null}
          onPress={payment.requestPin}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title="Pagar conta" footer={footer}>
      <BillNotices lookup={lookup} clearingDate={scheduledFor ?? lookup.clearingDate} />
      <BillSummary lookup={lookup} totalCents={amountCents} />
      <PaymentDateOptions lookup={lookup} scheduledFor={scheduledFor} onChange={changeDate} />
      <Spacer />
      {scheduledFor && (
        <AppText variant="detail" align="center">
          Nada sai do seu saldo até o dia agendado.
        </AppText>
      )}
      {!scheduledFor && !error && (
        <BalanceAfterPayment label="Saldo depois do pagamento" amountCents={amountCents} />
      )}
      <PinSheet {...payment.pinSheetProps} />
    </ScreenLayout>
  );
}

import { withIdempotencyKey } from '../src/api/client';
import Button from '../src/components/Button';
import DiscardChangesSheet from '../src/components/DiscardChangesSheet';
import ScreenLayout from '../src/components/ScreenLayout';
import { usePayment } from '../src/hooks/usePayment';
import PaymentAlert from '../src/screens/payment/PaymentAlert';
import PinSheet from '../src/screens/payment/PinSheet';

function SamplePaymentScreen() {
  const payment = usePayment({
    summary: { label: 'Pix para', recipient: 'Borracharia 163', amountCents: 18_000 },
    request: (api, { pin, idempotencyKey }) =>
      api.post('/payments', { pin }, withIdempotencyKey(idempotencyKey)),
    resultRoute: { name: 'SampleResult', idParam: 'paymentId' },
  });

  return (
    <ScreenLayout>
      <PaymentAlert payment={payment} />
      <Button label="Confirmar" isDisabled={payment.isDisabled} onPress={payment.requestPin} />
      <PinSheet {...payment.pinSheetProps} />
    </ScreenLayout>
  );
}

function SampleResultScreen({ route }) {
  return <ScreenLayout title={`Resultado ${route.params.paymentId}`} />;
}

function SampleDraftScreen() {
  return <DiscardChangesSheet hasChanges />;
}

/** The smallest payment flow, for testing `usePayment` apart from any feature. */
export default [
  { name: 'SampleDraft', component: SampleDraftScreen },
  { name: 'SamplePayment', component: SamplePaymentScreen },
  { name: 'SampleResult', component: SampleResultScreen },
];

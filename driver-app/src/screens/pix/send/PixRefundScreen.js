import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { refundPix } from '../../../api/pixTransfers';
import EmptyState from '../../../components/EmptyState';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import Tag from '../../../components/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { usePayment } from '../../../hooks/usePayment';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import { formatCents } from '../../../utils/money';
import { getFundsError } from '../../payment/funds';
import PinActionFooter from '../../payment/PinActionFooter';
import { useReceipt } from '../../receipt/useReceipt';
import TransferEntry from './TransferEntry';
import { transferSchema } from './transferRules';

const TITLE = 'Devolver Pix';

function RefundUnavailable({ receipt }) {
  const navigation = useNavigation();
  const isFullyRefunded = receipt.refundedCents === receipt.amountCents;
  return (
    <ScreenLayout title={TITLE}>
      <EmptyState
        icon={Undo2}
        tone="neutral"
        title={isFullyRefunded ? 'Este Pix já foi devolvido' : 'O prazo de 90 dias terminou'}
        description="Para mandar dinheiro a esta pessoa, faça um Pix novo."
        actionLabel="Fazer um Pix"
        onActionPress={() => navigation.replace('PixHome')}
      />
    </ScreenLayout>
  );
}

function RefundForm({ receipt }) {
  const { id: transactionId, counterparty, refundableCents } = receipt;
  const account = useAccount();
  const { isLargeText } = useLayoutMetrics();
  const form = useFormik({
    initialValues: { amountCents: refundableCents, message: '' },
    validationSchema: transferSchema,
    onSubmit: async () => true,
  });
  const { amountCents } = form.values;
  const payment = usePayment({
    summary: { label: 'Devolução para', recipient: counterparty.name, amountCents },
    request: (api, { pin, idempotencyKey }) =>
      refundPix(api, { transactionId, ...form.values, pin }, idempotencyKey),
    resultRoute: { name: 'Receipt', idParam: 'transactionId' },
  });
  // The refund can reach the receipt and the balance before its response closes the PIN sheet.
  const isConfirming = payment.pinSheetProps.isVisible;

  async function confirmRefund() {
    const isValid = await form.submitForm();
    if (isValid) payment.requestPin();
  }

  if (!refundableCents && !isConfirming) return <RefundUnavailable receipt={receipt} />;

  const maximumText = `Dá para devolver até ${formatCents(refundableCents)}`;
  const error = amountCents > refundableCents ? maximumText : getFundsError(amountCents, account);
  const preset =
    amountCents === refundableCents
      ? { label: 'Outro valor', cents: 0 }
      : { label: 'Valor total', cents: refundableCents };
  const footer = (
    <PinActionFooter
      action={payment}
      label={`Devolver ${formatCents(amountCents)}`}
      isDisabled={error !== null}
      onPress={confirmRefund}
    />
  );

  return (
    <ScreenLayout title={TITLE} subtitle={`Para ${counterparty.name}`} footer={footer}>
      <TransferEntry
        form={form}
        label="Valor da devolução"
        error={isConfirming ? null : error}
        tag={!isLargeText && <Tag icon={Undo2} label={maximumText} />}
        presets={[preset]}
      />
    </ScreenLayout>
  );
}

export default function PixRefundScreen({ route }) {
  const query = useReceipt(route.params.transactionId);
  if (query.receipt) return <RefundForm receipt={query.receipt} />;
  return (
    <ScreenLayout title={TITLE}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}

import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import Toast from 'react-native-toast-message';

import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import { useDevice } from '../../hooks/useDevice';
import { toBrasiliaTime } from '../../utils/dates';
import FuelReceiptExtras from './FuelReceiptExtras';
import OriginalReceiptLink from './OriginalReceiptLink';
import PixRefundLink from './PixRefundLink';
import ReceiptPanel from './ReceiptPanel';
import ReceiptSkeleton from './ReceiptSkeleton';
import { isSettled } from './receiptStatus';
import ReceiptStatusBanner from './ReceiptStatusBanner';
import { useReceipt } from './useReceipt';

function ShareButton({ receipt, viewRef }) {
  const { sharing } = useDevice();
  const timestamp = toBrasiliaTime(receipt.createdAt).format('YYYY-MM-DD-HHmmss');
  const { mutate, isPending } = useMutation({
    mutationFn: () => sharing.shareView({ fileName: `comprovante-${timestamp}.png`, viewRef }),
    onError: () =>
      Toast.show({ type: 'error', text1: 'Não deu para compartilhar. Tente de novo.' }),
  });
  return <Button icon={Share2} label="Compartilhar" isLoading={isPending} onPress={mutate} />;
}

export default function ReceiptScreen({ navigation, route }) {
  const { transactionId } = route.params;
  const { receipt, updatedAt, ...query } = useReceipt(transactionId);
  const panelRef = useRef(null);

  if (!receipt) {
    return (
      <ScreenLayout title="Comprovante" leading="close">
        <QueryFallback query={query} skeleton={<ReceiptSkeleton />} />
      </ScreenLayout>
    );
  }

  const footer = isSettled(receipt) ? (
    <ShareButton receipt={receipt} viewRef={panelRef} />
  ) : (
    <Button
      variant="secondary"
      label="Voltar ao início"
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );

  return (
    <ScreenLayout title="Comprovante" leading="close" footer={footer}>
      <ReadOnlyBanner updatedAt={updatedAt} />
      <ReceiptStatusBanner receipt={receipt} />
      <ReceiptPanel ref={panelRef} receipt={receipt} />
      {receipt.type === 'fuel' && receipt.fuel && <FuelReceiptExtras receipt={receipt} />}
      {receipt.refundableCents > 0 && <PixRefundLink receipt={receipt} />}
      {receipt.originalTransactionId && <OriginalReceiptLink receipt={receipt} />}
      <Button
        variant="text"
        label="Tive um problema"
        onPress={() => navigation.navigate('ReportProblem', { transactionId })}
      />
    </ScreenLayout>
  );
}

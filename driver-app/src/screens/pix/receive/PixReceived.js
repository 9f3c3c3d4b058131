import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScreenLayout from '../../../components/ScreenLayout';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDevice } from '../../../hooks/useDevice';
import { formatCents } from '../../../utils/money';

export default function PixReceived({ transaction }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { id: transactionId, amountCents, counterparty } = transaction;
  useAnnouncement(`Pix recebido: ${formatCents(amountCents)} de ${counterparty.name}`);
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics, transactionId]);

  const footer = (
    <>
      <Button label="Concluir" onPress={navigation.popToTop} />
      <Button
        variant="secondary"
        label="Ver comprovante"
        onPress={() => navigation.replace('Receipt', { transactionId })}
      />
    </>
  );

  return (
    <ScreenLayout leading="close" footer={footer}>
      <EmptyState icon={Check} tone="success" title="O dinheiro caiu" titleVariant="title">
        <AmountText cents={amountCents} direction="in" color="success" align="center" />
        <AppText color="textSecondary" align="center">
          Pix de {counterparty.name}
        </AppText>
      </EmptyState>
    </ScreenLayout>
  );
}

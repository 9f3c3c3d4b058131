import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';

import { getReceiveCode } from '../../../api/pixKeys';
import AmountEntry from '../../../components/AmountEntry';
import Button from '../../../components/Button';
import ScreenLayout from '../../../components/ScreenLayout';
import { useApiMutation } from '../../../hooks/useApiMutation';

export default function PixReceiveAmountScreen({ navigation, route }) {
  const { keyId } = route.params;
  const [amountCents, setAmountCents] = useState(0);
  const { mutate, error, isPending } = useApiMutation({ request: getReceiveCode });
  const showCode = (code) => navigation.popTo('PixReceive', { code });

  function createCode() {
    const terms = { keyId, amountCents };
    if (amountCents === 0) showCode(null);
    else mutate(terms, { onSuccess: ({ brCode }) => showCode({ ...terms, brCode }) });
  }

  const footer = (
    <Button
      icon={QrCode}
      label={amountCents === 0 ? 'Criar QR sem valor' : 'Criar QR'}
      isLoading={isPending}
      onPress={createCode}
    />
  );

  return (
    <ScreenLayout title="Quanto você quer receber?" footer={footer}>
      <AmountEntry
        label="Valor da cobrança"
        cents={amountCents}
        caption="O valor já vem preenchido para quem paga."
        error={error?.title}
        isDisabled={isPending}
        onChange={setAmountCents}
      />
    </ScreenLayout>
  );
}

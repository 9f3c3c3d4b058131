import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { changeCardPin } from '../../api/cards';
import AlertBanner from '../../components/AlertBanner';
import ScreenLayout from '../../components/ScreenLayout';
import PaymentAlert from '../payment/PaymentAlert';
import PinSheet from '../payment/PinSheet';
import CardPinForm from './CardPinForm';
import { useCardAction } from './useCardAction';

export default function CardPinScreen({ navigation, route }) {
  const { cardId } = route.params;
  const [cardPin, setCardPin] = useState(null);
  const change = useCardAction({
    description: 'A de 6 números, para confirmar a troca',
    request: (api, { pin }) => changeCardPin(api, { cardId, cardPin, pin }),
    onSuccess() {
      Toast.show({ type: 'success', text1: 'Senha do cartão alterada.' });
      navigation.goBack();
    },
  });

  function requestAccountPin(newCardPin) {
    setCardPin(newCardPin);
    change.requestPin();
  }

  return (
    <ScreenLayout title="Senha do cartão">
      {change.error?.isOutcomeUnknown ? (
        <AlertBanner
          tone="warning"
          title="A resposta não chegou."
          message="A senha pode ter mudado. Repita a troca antes de usar o cartão."
        />
      ) : (
        <PaymentAlert payment={change} />
      )}
      <CardPinForm title="Crie a senha nova" onSubmit={requestAccountPin} />
      <PinSheet {...change.pinSheetProps} title="Digite a senha do app" />
    </ScreenLayout>
  );
}

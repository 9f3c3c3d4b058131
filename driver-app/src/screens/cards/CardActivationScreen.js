import { useState } from 'react';

import { activateCard } from '../../api/cards';
import ScreenLayout from '../../components/ScreenLayout';
import { useFormExit } from '../../hooks/useFormExit';
import { useStepBack } from '../../hooks/useStepBack';
import PaymentAlert from '../payment/PaymentAlert';
import PinSheet from '../payment/PinSheet';
import CardPinForm from './CardPinForm';
import LastDigitsForm from './LastDigitsForm';
import { useCardAction } from './useCardAction';

/** Takes `last4`, a new card PIN and the account's PIN. A retry keeps the card PIN. */
export default function CardActivationScreen({ navigation, route }) {
  const { cardId } = route.params;
  const [last4, setLast4] = useState(null);
  const [cardPin, setCardPin] = useState(null);
  const { finishEditing } = useFormExit(navigation.goBack);
  const activation = useCardAction({
    description: `A de 6 números, para ativar o cartão final ${last4}`,
    request: (api, { pin }) => activateCard(api, { cardId, last4, cardPin, pin }),
    onSuccess: () => finishEditing('Cartão ativado.', 'Já dá para comprar e sacar com ele.'),
  });
  const last4Error = activation.error?.fieldErrors?.last4;
  const isChoosingCardPin = last4 !== null && cardPin === null;
  useStepBack(isChoosingCardPin, () => setLast4(null));

  function acceptLastDigits(digits) {
    setLast4(digits);
    if (cardPin) activation.requestPin();
  }

  function acceptCardPin(digits) {
    setCardPin(digits);
    activation.requestPin();
  }

  return (
    <ScreenLayout title="Ativar cartão">
      {!last4Error && <PaymentAlert payment={activation} />}
      {isChoosingCardPin ? (
        <CardPinForm title="Crie a senha do cartão" onSubmit={acceptCardPin} />
      ) : (
        <LastDigitsForm errorMessage={last4Error} onSubmit={acceptLastDigits} />
      )}
      <PinSheet {...activation.pinSheetProps} title="Digite a senha do app" />
    </ScreenLayout>
  );
}

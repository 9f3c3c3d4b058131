import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';

/** Requests the physical card, or activates `card`. A card can arrive before its delivery report. */
export default function PhysicalCardButton({ card }) {
  const navigation = useNavigation();
  const isDisabled = usePaymentRestriction() !== null;

  if (!card) {
    return (
      <Button
        label="Pedir cartão físico"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('CardRequest')}
      />
    );
  }
  const isDelivered = card.shippingStatus === 'delivered';
  return (
    <Button
      variant={isDelivered ? 'primary' : 'secondary'}
      label={isDelivered ? 'Ativar cartão' : 'Já recebi o cartão'}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('CardActivation', { cardId: card.id })}
    />
  );
}

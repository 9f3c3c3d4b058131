import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import AlertBanner from '../../components/AlertBanner';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import NavigationItem from '../../components/NavigationItem';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import PinSheet from '../payment/PinSheet';
import ActionError from './ActionError';
import CardDetailsPanel from './CardDetailsPanel';
import CardFace from './CardFace';
import { isActivated } from './cardStatus';
import FreezeToggle from './FreezeToggle';
import { useCardDetails } from './useCardDetails';

export default function VirtualCard({ card }) {
  const { details, reveal, hideDetails } = useCardDetails(card.id);
  const isDisabled = usePaymentRestriction() !== null;

  if (!isActivated(card)) {
    return (
      <>
        <CardFace card={card} />
        <AlertBanner
          icon={Hourglass}
          title="Estamos gerando seu cartão."
          message="Pode levar alguns minutos. Esta tela se atualiza sozinha."
        />
      </>
    );
  }
  return (
    <>
      {details ? (
        <CardDetailsPanel details={details} holderName={card.holderName} onHide={hideDetails} />
      ) : (
        <CardFace card={card} />
      )}
      <ListPanel>
        {!details && (
          <>
            <ListItem
              icon={Eye}
              title="Ver dados do cartão"
              subtitle="Pede a sua senha"
              isDisabled={isDisabled}
              onPress={reveal.requestPin}
            />
            <ActionError error={reveal.error} />
          </>
        )}
        <FreezeToggle card={card} />
        <NavigationItem
          icon={RefreshCw}
          title="Gerar novo cartão"
          subtitle="Cancela este e cria outro"
          routeName="CardReplacement"
          params={{ cardId: card.id, last4: card.last4 }}
          isDisabled={isDisabled}
        />
      </ListPanel>
      <PinSheet {...reveal.pinSheetProps} />
    </>
  );
}

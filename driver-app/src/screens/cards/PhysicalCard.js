import Banknote from 'lucide-react-native/icons/banknote';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import NavigationItem from '../../components/NavigationItem';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import CardFace from './CardFace';
import { isActivated } from './cardStatus';
import DeliveryPanel from './DeliveryPanel';
import FreezeToggle from './FreezeToggle';

function CardOffer({ holderName }) {
  return (
    <>
      <CardFace card={{ kind: 'physical', holderName }} />
      <ListPanel>
        <ListItem
          icon={Store}
          tone="accent"
          title="Grátis e sem anuidade"
          subtitle="Aceito em mais de 2 milhões de lojas"
        />
        <ListItem
          icon={Banknote}
          tone="accent"
          title="Saque sem tarifa"
          subtitle="Nos caixas 24 horas de todo o Brasil"
        />
        <ListItem
          icon={Truck}
          tone="accent"
          title="Entrega onde você quiser"
          subtitle="Em casa, no posto ou na empresa"
        />
      </ListPanel>
    </>
  );
}

/** Without a `card`, it shows the one that `holderName` can request. */
export default function PhysicalCard({ card, holderName }) {
  const isDisabled = usePaymentRestriction() !== null;

  if (!card) {
    return <CardOffer holderName={holderName} />;
  }
  const replacementProps = {
    icon: RefreshCw,
    title: 'Pedir outro cartão',
    routeName: 'CardRequest',
    params: { replacedCardId: card.id },
    isDisabled,
  };
  if (!isActivated(card)) {
    return (
      <>
        <DeliveryPanel card={card} />
        <ListPanel>
          <NavigationItem {...replacementProps} subtitle="Endereço errado ou extravio" />
        </ListPanel>
      </>
    );
  }
  return (
    <>
      <CardFace card={card} />
      <ListPanel>
        <FreezeToggle card={card} />
        <NavigationItem
          icon={KeyRound}
          title="Trocar senha do cartão"
          subtitle="A de 4 números"
          routeName="CardPin"
          params={{ cardId: card.id }}
          isDisabled={isDisabled}
        />
        <NavigationItem {...replacementProps} subtitle="Perda, roubo ou defeito" />
      </ListPanel>
    </>
  );
}

import CreditCard from 'lucide-react-native/icons/credit-card';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import Panel from '../../components/Panel';
import DeliveryProgress from './DeliveryProgress';

/** Shows the delivery of `card`, or offers a physical card when there is none. */
export default function PhysicalCardSummary({ card, onPress }) {
  return card ? (
    <Panel onPress={onPress}>
      <DeliveryProgress title="Cartão físico" shippingStatus={card.shippingStatus} />
    </Panel>
  ) : (
    <ListPanel>
      <ListItem
        icon={CreditCard}
        tone="accent"
        title="Peça o cartão físico"
        subtitle="Grátis, para comprar e sacar"
        onPress={onPress}
      />
    </ListPanel>
  );
}

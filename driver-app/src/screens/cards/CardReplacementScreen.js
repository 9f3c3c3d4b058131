import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Toast from 'react-native-toast-message';

import { replaceCard } from '../../api/cards';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import PinActionFooter from '../payment/PinActionFooter';
import { useCardAction } from './useCardAction';

/** Replaces the virtual card. A physical one needs an address, and so `CardRequestScreen`. */
export default function CardReplacementScreen({ navigation, route }) {
  const { cardId, last4 } = route.params;
  const replacement = useCardAction({
    description: `Para cancelar o cartão final ${last4} e criar outro`,
    request: (api, { pin }) => replaceCard(api, { cardId, pin }),
    onSuccess() {
      Toast.show({ type: 'success', text1: 'Cartão trocado.' });
      navigation.goBack();
    },
  });

  return (
    <ScreenLayout
      title="Cartão virtual"
      footer={<PinActionFooter action={replacement} label="Trocar de cartão" />}
    >
      <StatusHero
        icon={RefreshCw}
        title="Gerar novo cartão?"
        description="Troque se alguém viu os dados ou se apareceu uma compra que você não fez."
      />
      <ListPanel>
        <ListItem
          icon={Ban}
          tone="danger"
          title={`O final ${last4} é cancelado`}
          subtitle="Para de funcionar na hora"
        />
        <ListItem
          icon={CreditCard}
          tone="success"
          title="O novo é grátis"
          subtitle="Com outro número e outro código"
        />
        <ListItem
          icon={Globe}
          title="Atualize onde ele está salvo"
          subtitle="Em sites, apps e assinaturas"
        />
      </ListPanel>
    </ScreenLayout>
  );
}

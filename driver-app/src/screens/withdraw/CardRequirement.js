import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Truck from 'lucide-react-native/icons/truck';

import AlertBanner from '../../components/AlertBanner';

const NO_CARD_BANNER = {
  icon: CreditCard,
  title: 'Falta o cartão físico.',
  message: 'Peça grátis e receba onde quiser.',
};
const DELIVERY_BANNER = {
  icon: Truck,
  title: 'Seu cartão ainda não chegou.',
  message: 'Você saca assim que ativar.',
  actionLabel: 'Ver a entrega',
};
const BANNERS_BY_STATUS = {
  requested: DELIVERY_BANNER,
  shipped: DELIVERY_BANNER,
  inactive: {
    tone: 'success',
    icon: PackageCheck,
    title: 'Seu cartão chegou.',
    message: 'Ative para poder sacar.',
  },
  frozen: {
    tone: 'warning',
    icon: Snowflake,
    title: 'Seu cartão está bloqueado.',
    message: 'Desbloqueie antes de sacar.',
    actionLabel: 'Ver o cartão',
  },
};

/** Says why the physical `card` cannot withdraw yet. An active card shows nothing. */
export default function CardRequirement({ card }) {
  const navigation = useNavigation();
  const banner = card ? BANNERS_BY_STATUS[card.status] : NO_CARD_BANNER;

  if (!banner) {
    return null;
  }
  return (
    <AlertBanner
      {...banner}
      onActionPress={() => navigation.navigate('Card', { kind: 'physical' })}
    />
  );
}

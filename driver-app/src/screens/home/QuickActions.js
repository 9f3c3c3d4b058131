import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import CreditCard from 'lucide-react-native/icons/credit-card';

import ActionTiles from '../../components/ActionTiles';

const ACTIONS = [
  { label: 'Pix', icon: ArrowLeftRight, routeName: 'PixHome' },
  { label: 'Pagar', icon: Barcode, routeName: 'BillHome' },
  { label: 'Cartão', icon: CreditCard, routeName: 'Card' },
  { label: 'Sacar', icon: Banknote, routeName: 'Withdraw' },
];

export default function QuickActions({ isDisabled }) {
  const navigation = useNavigation();
  const actions = ACTIONS.map(({ routeName, ...action }) => ({
    ...action,
    isDisabled,
    onPress: () => navigation.navigate(routeName),
  }));
  return <ActionTiles actions={actions} />;
}

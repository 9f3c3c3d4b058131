import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import CreditCard from 'lucide-react-native/icons/credit-card';

import ActionTiles from '../../components/ActionTiles';

const ACTIONS = [
  { label: 'Pix', icon: ArrowLeftRight, routeName: 'PixHome' },
  { label: 'Pagar', icon: Barcode, routeName: 'BillHome' },
  { label: 'Cartão', icon: CreditCard, routeName: 'Card', worksWithoutPin: true },
  { label: 'Sacar', icon: Banknote, routeName: 'Withdraw', worksWithoutPin: true },
];

export default function QuickActions({ restriction }) {
  const navigation = useNavigation();
  const isPinLocked = restriction?.cause === 'pin_locked';
  const actions = ACTIONS.map(({ routeName, worksWithoutPin, ...action }) => ({
    ...action,
    isDisabled: isPinLocked ? !worksWithoutPin : restriction !== null,
    onPress: () => navigation.navigate(routeName),
  }));
  return <ActionTiles actions={actions} />;
}

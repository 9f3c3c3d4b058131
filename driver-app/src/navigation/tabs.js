import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';

/** The tabs by route name, in display order. */
export const TABS = {
  Home: { label: 'Início', icon: House },
  Statement: { label: 'Extrato', icon: ReceiptText },
  Stations: { label: 'Postos', icon: Fuel },
  Cashback: { label: 'Cashback', icon: HandCoins },
  Profile: { label: 'Perfil', icon: UserRound },
};

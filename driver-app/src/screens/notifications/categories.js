import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Barcode from 'lucide-react-native/icons/barcode';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

/** The categories whose push the driver can turn off. */
export const OPTIONAL_CATEGORIES = {
  fuel: { icon: Fuel, tone: 'accent', title: 'Diesel', subtitle: 'Pagamentos e reservas' },
  cashback: {
    icon: HandCoins,
    tone: 'success',
    title: 'Cashback',
    subtitle: 'Quando cai na conta',
  },
  pix: { icon: ArrowLeftRight, title: 'Pix', subtitle: 'Recebidos e devolvidos' },
  bills: { icon: Barcode, title: 'Contas', subtitle: 'Pagas ou com problema' },
  card: { icon: CreditCard, title: 'Cartão', subtitle: 'Compras, saques e entrega' },
};

export const ACCOUNT_CATEGORY = {
  icon: ShieldCheck,
  tone: 'info',
  title: 'Conta e segurança',
  subtitle: 'Sempre ligados, para você saber de cada acesso e troca de senha',
};

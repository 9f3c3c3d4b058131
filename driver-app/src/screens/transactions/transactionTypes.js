import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';

const TRANSACTION_TYPES = {
  adjustment: { label: 'Ajuste', icon: Scale, tone: 'neutral' },
  atm: { label: 'Saque', icon: Banknote, tone: 'neutral' },
  bill: { label: 'Boleto', icon: Barcode, tone: 'neutral' },
  card: { label: 'Cartão', icon: CreditCard, tone: 'neutral' },
  cashback: { label: 'Cashback', icon: HandCoins, tone: 'success' },
  fuel: { label: 'Abastecimento', icon: Fuel, tone: 'accent' },
  pix_in: { label: 'Pix', icon: ArrowDownLeft, tone: 'success' },
  pix_out: { label: 'Pix', icon: ArrowUpRight, tone: 'neutral' },
  refund: { label: 'Devolução', icon: Undo2, tone: 'neutral' },
};

/** The `Tag` props of each status except `completed`. */
export const STATUS_TAGS = {
  pending: { label: 'Processando', tone: 'warning' },
  failed: { label: 'Não realizado', tone: 'danger' },
  reversed: { label: 'Estornado', tone: 'neutral' },
};

// An installed app can be older than the server.
const UNKNOWN_TYPE = { label: 'Movimentação', icon: ReceiptText, tone: 'neutral' };

/** Returns the `label`, `icon` and `tone` of a transaction's `type`. */
export function describeTransactionType(type) {
  return TRANSACTION_TYPES[type] ?? UNKNOWN_TYPE;
}

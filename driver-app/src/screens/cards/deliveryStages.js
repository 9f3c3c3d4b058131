import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';

/** By `shippingStatus`, in order. A `returned` card is cancelled, so the server does not list it. */
export const DELIVERY_STAGES = {
  preparing: {
    name: 'Pedido',
    progress: 0.12,
    tag: { label: 'Em preparo', icon: Package, tone: 'warning' },
    title: 'Pedido recebido',
    description: 'Avisamos quando o cartão for enviado.',
  },
  shipped: {
    name: 'Enviado',
    progress: 0.55,
    tag: { label: 'A caminho', icon: Truck, tone: 'warning' },
    title: 'Seu cartão pegou a estrada',
    description: 'Avisamos quando ele for entregue.',
  },
  delivered: {
    name: 'Entregue',
    progress: 1,
    tag: { label: 'Falta ativar', icon: PackageCheck, tone: 'success' },
    title: 'Seu cartão chegou',
    description: 'Ative quando estiver com ele em mãos.',
  },
};

import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import NavigationItem from '../../components/NavigationItem';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatCents } from '../../utils/money';

const BLOCKERS = {
  balance: {
    icon: Wallet,
    label: 'Saldo na conta',
    subtitle: 'Envie por Pix para outra conta.',
    routeName: 'PixHome',
  },
  holds: {
    icon: Clock,
    label: 'Valor reservado',
    subtitle: 'Cancele o abastecimento aberto, ou espere a compra no cartão ser concluída.',
  },
  pending_payments: {
    icon: Hourglass,
    label: 'Pagamentos em andamento',
    subtitle: 'Espere a confirmação.',
  },
  pending_cashback: {
    icon: HandCoins,
    label: 'Cashback a receber',
    subtitle: 'Cai na conta em até 24 horas.',
  },
  receivable: {
    icon: CreditCard,
    label: 'Valor a devolver',
    subtitle: 'É descontado do próximo Pix que você receber.',
    routeName: 'PixKeys',
  },
  account_blocked: {
    icon: Lock,
    label: 'Conta bloqueada',
    subtitle: 'Fale com o atendimento.',
    routeName: 'Support',
  },
};

const UNKNOWN_BLOCKER = { ...BLOCKERS.account_blocked, label: 'Outra pendência' };

function BlockerItem({ kind, amountCents }) {
  const { isLargeText } = useLayoutMetrics();
  const { label, ...itemProps } = BLOCKERS[kind] ?? UNKNOWN_BLOCKER;
  const Item = itemProps.routeName ? NavigationItem : ListItem;
  const texts = amountCents
    ? { overline: label, title: formatCents(amountCents) }
    : { title: label };
  // With large text, an amount needs the whole row.
  const hasChevron = Boolean(itemProps.routeName) && !isLargeText;
  return <Item tone="warning" hasChevron={hasChevron} {...texts} {...itemProps} />;
}

export default function ClosureBlockers({ blockers }) {
  return (
    <ListPanel>
      {blockers.map((blocker) => (
        <BlockerItem key={blocker.kind} {...blocker} />
      ))}
    </ListPanel>
  );
}

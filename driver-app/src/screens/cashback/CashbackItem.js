import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';

import ListItem from '../../components/ListItem';
import Tag from '../../components/Tag';
import { formatCents, formatSignedCents } from '../../utils/money';
import { formatLitres } from '../../utils/units';

const STATUS_TAGS = {
  pending: { label: 'Pendente', tone: 'warning' },
  credited: { label: 'Creditado', tone: 'success' },
  cancelled: { label: 'Cancelado', tone: 'neutral' },
};

export default function CashbackItem({ cashback }) {
  const navigation = useNavigation();
  const { amountCents, cashbackCentsPerLitre, litresMilli, status, transactionId } = cashback;
  const isCancelled = status === 'cancelled';

  return (
    <ListItem
      icon={Fuel}
      tone="accent"
      title={cashback.stationName}
      subtitle={`${formatLitres(litresMilli)} × ${formatCents(cashbackCentsPerLitre)}`}
      value={isCancelled ? formatCents(amountCents) : formatSignedCents(amountCents, 'in')}
      valueColor={isCancelled ? 'textSecondary' : 'success'}
      tag={<Tag {...STATUS_TAGS[status]} />}
      onPress={() => navigation.navigate('Receipt', { transactionId })}
    />
  );
}

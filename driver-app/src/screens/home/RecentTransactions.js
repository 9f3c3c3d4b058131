import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import SectionHeader from '../../components/SectionHeader';
import { usePreference } from '../../hooks/usePreference';
import { useServerTime } from '../../hooks/useServerTime';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatRelativeDay, formatTime, toCalendarDate } from '../../utils/dates';
import TransactionItem from '../transactions/TransactionItem';

function formatTimeOrDay(instant, serverTime) {
  const isToday = toCalendarDate(instant) === toCalendarDate(serverTime);
  return isToday ? formatTime(instant) : formatRelativeDay(instant, serverTime);
}

export default function RecentTransactions({ transactions, isPixAvailable }) {
  const navigation = useNavigation();
  const serverTime = useServerTime();
  const [isBalanceHidden] = usePreference('isBalanceHidden');
  const { isNarrow } = useLayoutMetrics();
  const isEmpty = transactions.length === 0;

  return (
    <>
      <SectionHeader
        title={isNarrow ? 'Movimentações' : 'Últimas movimentações'}
        actionLabel={isEmpty ? undefined : 'Ver tudo'}
        onActionPress={() => navigation.navigate('Statement')}
      />
      <ListPanel>
        {isEmpty && (
          <ListItem
            icon={ReceiptText}
            title="Nenhuma movimentação ainda"
            titleLineCount={3}
            subtitle={
              isPixAvailable
                ? 'Receba um Pix para colocar dinheiro na conta.'
                : 'Entradas e saídas aparecem aqui.'
            }
            onPress={isPixAvailable ? () => navigation.navigate('PixReceive') : undefined}
          />
        )}
        {transactions.map((transaction) => (
          <TransactionItem
            key={transaction.id}
            transaction={transaction}
            timeText={formatTimeOrDay(transaction.createdAt, serverTime)}
            isAmountHidden={isBalanceHidden}
            onPress={() => navigation.navigate('Receipt', { transactionId: transaction.id })}
          />
        ))}
      </ListPanel>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { formatMonthName, toCalendarDate } from '../../utils/dates';
import { useAmountFormatter } from './useAmountFormatter';

export default function MonthCashback({ account }) {
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();

  return (
    <ListPanel>
      <ListItem
        icon={HandCoins}
        tone="success"
        overline={`Cashback de ${formatMonthName(toCalendarDate(account.serverTime))}`}
        title={formatAmount(account.monthCashbackCents)}
        titleVariant="figure"
        titleColor="success"
        onPress={() => navigation.navigate('Cashback')}
      />
    </ListPanel>
  );
}

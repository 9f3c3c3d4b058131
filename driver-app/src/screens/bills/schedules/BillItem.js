import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import ListItem from '../../../components/ListItem';
import Tag from '../../../components/Tag';
import { formatCalendarDate, toCalendarDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/money';
import { useBillCacheWriter } from './useBills';

const DELAY_TAG = { label: 'Ainda não paga', tone: 'warning' };
const STATUS_TAGS = {
  pending: { label: 'Processando', tone: 'warning' },
  paid: { label: 'Paga', tone: 'success' },
  failed: { label: 'Não paga', tone: 'danger' },
  cancelled: { label: 'Cancelada', tone: 'neutral' },
};

export default function BillItem({ bill }) {
  const navigation = useNavigation();
  const cacheBill = useBillCacheWriter();
  const isScheduled = bill.status === 'scheduled';
  const tag = isScheduled && bill.failureReason ? DELAY_TAG : STATUS_TAGS[bill.status];
  const dateText = formatCalendarDate(bill.scheduledFor ?? toCalendarDate(bill.createdAt));

  function openBill() {
    cacheBill(bill);
    navigation.navigate('Bill', { billId: bill.id });
  }

  return (
    <ListItem
      icon={isScheduled ? CalendarClock : Barcode}
      tone={isScheduled ? 'accent' : 'neutral'}
      title={bill.payee}
      subtitle={isScheduled ? `Para ${dateText}` : dateText}
      value={formatCents(bill.totalCents)}
      tag={tag && <Tag {...tag} />}
      onPress={openBill}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import InlineList from '../../../components/InlineList';
import SectionHeader from '../../../components/SectionHeader';
import BillItem from './BillItem';
import { useBillList } from './useBills';

const MAX_VISIBLE_BILLS = 3;

export default function UpcomingBills() {
  const navigation = useNavigation();
  const list = useBillList('scheduled');
  return (
    <>
      <SectionHeader
        title="Agendadas"
        actionLabel="Ver contas"
        onActionPress={() => navigation.navigate('ScheduledBills')}
      />
      <InlineList
        query={list}
        items={list.items?.slice(0, MAX_VISIBLE_BILLS)}
        errorMessage="Não deu para carregar as contas agendadas."
        emptyMessage="Vai pegar a estrada? Agende a conta e ela é paga no dia, mesmo com você sem sinal."
        renderItem={(bill) => <BillItem key={bill.id} bill={bill} />}
      />
    </>
  );
}

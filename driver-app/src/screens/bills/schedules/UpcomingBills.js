import { useNavigation } from '@react-navigation/native';

import AlertBanner from '../../../components/AlertBanner';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import ListSkeleton from '../../../components/ListSkeleton';
import SectionHeader from '../../../components/SectionHeader';
import BillItem from './BillItem';
import { useBillList } from './useBills';

const MAX_VISIBLE_BILLS = 3;

function BillPreview({ list: { items, error, refetch } }) {
  if (error) {
    return (
      <AlertBanner
        message="Não deu para carregar as contas agendadas."
        actionLabel="Tentar de novo"
        onActionPress={refetch}
      />
    );
  }
  if (!items) return <ListSkeleton rowCount={2} />;
  if (items.length === 0) {
    return (
      <AppText color="textSecondary">
        Vai pegar a estrada? Agende a conta e ela é paga no dia, mesmo com você sem sinal.
      </AppText>
    );
  }
  return (
    <ListPanel>
      {items.slice(0, MAX_VISIBLE_BILLS).map((bill) => (
        <BillItem key={bill.id} bill={bill} />
      ))}
    </ListPanel>
  );
}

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
      <BillPreview list={list} />
    </>
  );
}

import Barcode from 'lucide-react-native/icons/barcode';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import PanelRow from '../../../components/PanelRow';
import QueryFallback from '../../../components/QueryFallback';
import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenLayout from '../../../components/ScreenLayout';
import SegmentedControl from '../../../components/SegmentedControl';
import BillItem from './BillItem';
import { useBillList } from './useBills';

const FILTER_OPTIONS = [
  { value: 'scheduled', label: 'Agendadas' },
  { value: 'all', label: 'Todas' },
];
const EMPTY_STATES = {
  scheduled: {
    icon: CalendarClock,
    title: 'Nenhuma conta agendada',
    description: 'Leia um boleto, toque em “Agendar” e escolha o dia.',
  },
  all: {
    icon: Barcode,
    title: 'Nenhuma conta ainda',
    description: 'As contas que você pagar ou agendar aparecem aqui.',
  },
};

export default function ScheduledBillsScreen({ navigation }) {
  const [filter, setFilter] = useState('scheduled');
  const list = useBillList(filter);

  const header = (
    <>
      <SegmentedControl
        label="Contas"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {list.items && <ReadOnlyBanner updatedAt={list.updatedAt} />}
    </>
  );
  const placeholder = list.items ? (
    <EmptyState
      {...EMPTY_STATES[filter]}
      actionLabel="Pagar uma conta"
      onActionPress={() => navigation.popTo('BillHome')}
    />
  ) : (
    <QueryFallback query={list} />
  );

  return (
    <ScreenLayout title="Minhas contas" isScrollable={false}>
      <PagedList
        list={list}
        header={header}
        placeholder={placeholder}
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <BillItem bill={item} />
          </PanelRow>
        )}
      />
    </ScreenLayout>
  );
}

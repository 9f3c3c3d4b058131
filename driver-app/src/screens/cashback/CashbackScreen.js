import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import { getCashback } from '../../api/cashback';
import EmptyState from '../../components/EmptyState';
import HeaderChip from '../../components/HeaderChip';
import PagedList from '../../components/PagedList';
import PanelRow from '../../components/PanelRow';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ReportSkeleton from '../../components/ReportSkeleton';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiListQuery } from '../../hooks/useApiQuery';
import CashbackItem from './CashbackItem';
import CashbackSummary from './CashbackSummary';

export default function CashbackScreen({ navigation }) {
  const list = useApiListQuery({
    queryKey: ['cashback'],
    request: getCashback,
    isStoredOffline: true,
  });

  const placeholder = list.items ? (
    <EmptyState
      icon={HandCoins}
      title="Nenhum cashback ainda"
      description="Pague o diesel pelo app e receba até R$&nbsp;0,10 de volta por litro, conforme o posto."
      actionLabel="Ver postos perto de mim"
      onActionPress={() => navigation.navigate('Stations')}
    />
  ) : (
    <QueryFallback query={list} skeleton={<ReportSkeleton />} />
  );

  return (
    <ScreenLayout
      title="Cashback"
      isScrollable={false}
      headerRight={
        <HeaderChip
          icon={Gauge}
          label="Consumo"
          onPress={() => navigation.navigate('FuelEconomy')}
        />
      }
    >
      <PagedList
        list={list}
        header={
          <>
            {list.items && <ReadOnlyBanner updatedAt={list.updatedAt} />}
            {list.items?.length > 0 && <CashbackSummary summary={list.pages[0]} />}
          </>
        }
        placeholder={placeholder}
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <CashbackItem cashback={item} />
          </PanelRow>
        )}
      />
    </ScreenLayout>
  );
}

import Gauge from 'lucide-react-native/icons/gauge';

import { getFuelEconomy } from '../../api/fuelEconomy';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import HeroFigures from '../../components/HeroFigures';
import HeroPanel from '../../components/HeroPanel';
import PagedList from '../../components/PagedList';
import PanelRow from '../../components/PanelRow';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ReportSkeleton from '../../components/ReportSkeleton';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useApiListQuery } from '../../hooks/useApiQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCentsPerKm, formatKmPerLitre } from './economyText';
import FillUpItem from './FillUpItem';
import MonthlyEconomy from './MonthlyEconomy';

function EconomySummary({ summary: { kmPerLitre, centsPerKm, months } }) {
  return (
    <>
      <HeroPanel>
        <AppText variant="label">Média do caminhão</AppText>
        {kmPerLitre == null ? (
          <>
            <AppText variant="figure">Ainda sem média</AppText>
            <AppText variant="detail">
              Anote o km do painel em dois abastecimentos de tanque cheio.
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="display" color="highlight">
              {formatKmPerLitre(kmPerLitre)}
            </AppText>
            <HeroFigures
              items={[{ label: 'Custo do diesel', value: formatCentsPerKm(centsPerKm) }]}
            />
          </>
        )}
      </HeroPanel>
      <MonthlyEconomy months={months} />
      <SectionHeader title="Histórico" />
    </>
  );
}

export default function FuelEconomyScreen({ navigation }) {
  const serverTime = useServerTime();
  const list = useApiListQuery({
    queryKey: ['fuelEconomy'],
    request: getFuelEconomy,
    isStoredOffline: true,
  });

  const placeholder = list.items ? (
    <EmptyState
      icon={Gauge}
      title="Sem consumo ainda"
      description="Pague o diesel pelo app e anote o km do painel para saber quanto o caminhão faz por litro."
      actionLabel="Ver postos perto de mim"
      onActionPress={() => navigation.popTo('Tabs', { screen: 'Stations' })}
    />
  ) : (
    <QueryFallback query={list} skeleton={<ReportSkeleton />} />
  );

  return (
    <ScreenLayout title="Consumo" isScrollable={false}>
      <PagedList
        list={list}
        keyExtractor={({ orderId }) => orderId}
        header={
          <>
            {list.items && <ReadOnlyBanner updatedAt={list.updatedAt} />}
            {list.items?.length > 0 && <EconomySummary summary={list.pages[0]} />}
          </>
        }
        placeholder={placeholder}
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <FillUpItem fillUp={item} serverTime={serverTime} />
          </PanelRow>
        )}
      />
    </ScreenLayout>
  );
}

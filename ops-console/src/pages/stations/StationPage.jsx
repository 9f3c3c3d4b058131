import './StationPage.css';

import { useQuery } from '@tanstack/react-query';
import { NavLink, useParams } from 'react-router';

import { buildStationQuery } from '../../api/stations';
import FigureList from '../../components/FigureList';
import Page from '../../components/Page';
import RecordPage from '../../components/RecordPage';
import Tag from '../../components/Tag';
import NotFoundPage from '../../layout/NotFoundPage';
import { formatCents } from '../../utils/numbers';
import { formatCity, formatHighway, joinParts } from '../../utils/text';
import DailyTotalsTab from './DailyTotalsTab';
import FillUpsTab from './FillUpsTab';
import { getStationTag } from './getStationTag';
import OverviewTab from './OverviewTab';
import PayoutsTab from './PayoutsTab';
import PricingTab from './PricingTab';
import PumpsTab from './PumpsTab';
import SetupBanner from './SetupBanner';
import StationActions from './StationActions';

const PARENT = { to: '/stations', label: 'Postos' };

const TABS = [
  { name: '', label: 'Visão geral', Content: OverviewTab },
  { name: 'prices', label: 'Preços e cashback', Content: PricingTab },
  { name: 'pumps', label: 'Bombas', Content: PumpsTab },
  { name: 'fill-ups', label: 'Abastecimentos', Content: FillUpsTab },
  { name: 'totals', label: 'Totais por dia', Content: DailyTotalsTab },
  { name: 'payouts', label: 'Repasses', Content: PayoutsTab },
];

export default function StationPage() {
  const { stationId, tabName = '' } = useParams();
  const query = useQuery(buildStationQuery(stationId));
  const tab = TABS.find(({ name }) => name === tabName);
  if (!tab) return <NotFoundPage />;

  return (
    <RecordPage key={stationId} query={query} title="Posto" parent={PARENT}>
      {(station) => (
        <Page
          title={station.name}
          subtitle={joinParts([formatHighway(station), formatCity(station)])}
          tags={<Tag {...getStationTag(station)} />}
          parent={PARENT}
          actions={<StationActions station={station} />}
        >
          <SetupBanner station={station} />
          <FigureList
            figures={{
              'Diesel S10': formatCents(station.dieselS10Cents),
              'Diesel S500': formatCents(station.dieselS500Cents),
              'Cashback por litro': formatCents(station.cashbackCentsPerLitre),
              'A repassar': formatCents(station.owedCents),
            }}
          />
          <nav className="station-tabs" aria-label="Seções do posto">
            {TABS.map(({ name, label }) => (
              <NavLink
                key={name}
                to={joinParts(['/stations', stationId, name], '/')}
                end
                preventScrollReset
              >
                {label}
              </NavLink>
            ))}
          </nav>
          <tab.Content station={station} />
        </Page>
      )}
    </RecordPage>
  );
}

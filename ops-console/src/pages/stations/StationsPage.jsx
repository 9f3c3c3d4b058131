import { useQuery } from '@tanstack/react-query';
import { Fuel, Upload } from 'lucide-react';
import { Link } from 'react-router';

import { buildNetworkSummaryQuery, buildStationsQuery } from '../../api/stations';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import FigureList from '../../components/FigureList';
import NoResults from '../../components/NoResults';
import Page from '../../components/Page';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import Tag from '../../components/Tag';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { formatStationCnpj } from '../../labels/fields';
import { formatCents, formatInteger, formatWholeLitres, MISSING_VALUE } from '../../utils/numbers';
import { formatCity, formatHighway } from '../../utils/text';
import { getStationTag } from './getStationTag';
import NewStationButton from './NewStationButton';
import { PRICING_COLUMNS } from './pricingColumns';

const STATUS_OPTIONS = [
  ['', 'Todos'],
  ['active', 'Ativos'],
  ['offline', 'Sem conexão'],
  ['stale_price', 'Preço desatualizado'],
  ['inactive', 'Inativos'],
];

const COLUMNS = [
  {
    header: 'Posto',
    renderCell: (station) => (
      <>
        <Link className="row-link" to={`/stations/${station.id}`}>
          {station.name}
        </Link>
        <small>
          {formatCity(station)} · {formatStationCnpj(station.cnpj)}
        </small>
      </>
    ),
  },
  { header: 'Rodovia', renderCell: (station) => formatHighway(station) || MISSING_VALUE },
  ...PRICING_COLUMNS,
  { header: 'Situação', renderCell: (station) => <Tag {...getStationTag(station)} /> },
];

export default function StationsPage() {
  const [{ query, status }, changeFilters] = useUrlFilters();
  const list = usePagedQuery(buildStationsQuery, { query, status });
  const { data: summary } = useQuery(buildNetworkSummaryQuery());
  const emptyState =
    query || status ? (
      <NoResults />
    ) : (
      <EmptyState
        icon={Fuel}
        title="Nenhum posto ainda"
        description="Cadastre o primeiro posto parceiro ou importe uma planilha."
      />
    );

  return (
    <Page
      title="Postos"
      actions={
        <>
          <Button icon={Upload} to="/stations/import">
            Importar planilha
          </Button>
          <NewStationButton />
        </>
      }
    >
      <FigureList
        figures={{
          'Postos ativos': summary && formatInteger(summary.activeCount),
          'Litros hoje': summary && formatWholeLitres(summary.todayLitresMilli),
          'Cashback hoje': summary && formatCents(summary.todayCashbackCents),
          'Preço desatualizado': summary && formatInteger(summary.stalePriceCount),
        }}
      />
      <Panel>
        <div className="split-row">
          <SearchField
            label="Nome, CNPJ, cidade ou rodovia"
            value={query}
            onChange={(text) => changeFilters({ query: text })}
          />
          <SegmentedControl
            label="Situação"
            options={STATUS_OPTIONS}
            value={status ?? ''}
            onChange={(value) => changeFilters({ status: value })}
          />
        </div>
        <PagedResult list={list} emptyState={emptyState}>
          {(stations) => <DataTable label="Postos" columns={COLUMNS} rows={stations} />}
        </PagedResult>
      </Panel>
    </Page>
  );
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { Download, Receipt } from 'lucide-react';

import { buildDailyTotalsQuery, exportStationReport } from '../../api/stations';
import Button from '../../components/Button';
import DailyTable from '../../components/DailyTable';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import Panel from '../../components/Panel';
import PeriodFilter from '../../components/PeriodFilter';
import QueryResult from '../../components/QueryResult';
import { usePeriod } from '../../hooks/usePeriod';
import { formatInteger, formatLitres } from '../../utils/numbers';
import { saveFile } from '../../utils/saveFile';

const REPORTS = [
  { name: 'daily-totals', label: 'CSV por dia', filePrefix: 'totais-diarios' },
  { name: 'fill-ups', label: 'CSV por abastecimento', filePrefix: 'abastecimentos' },
];

const FIELDS = [
  { name: 'fillUpCount', label: 'Abastecimentos', formatValue: formatInteger },
  { name: 'litresMilli', label: 'Litros', formatValue: formatLitres },
  { name: 'salesCents', label: 'Vendas' },
  { name: 'refundCents', label: 'Estornos' },
  { name: 'owedCents', label: 'Devido' },
  { name: 'payoutCents', label: 'Repasses' },
];

const hasActivity = (day) => FIELDS.some(({ name }) => day[name] !== 0);

export default function DailyTotalsTab({ station }) {
  const [period, changePeriod] = usePeriod();
  const query = useQuery(buildDailyTotalsQuery(station.id, period));
  const download = useMutation({
    async mutationFn({ name, filePrefix }) {
      const file = await exportStationReport(station.id, name, period);
      saveFile(file, `${filePrefix}-${station.cnpj}-${period.from}-a-${period.to}.csv`);
    },
  });

  const actions = REPORTS.map((report) => (
    <Button
      key={report.name}
      icon={Download}
      isPending={download.isPending && download.variables === report}
      onClick={() => download.mutate(report)}
    >
      {report.label}
    </Button>
  ));

  return (
    <Panel title="Totais por dia" actions={actions}>
      <PeriodFilter period={period} onChange={changePeriod} />
      <ErrorBanner error={download.error} />
      <QueryResult query={query}>
        {({ items }) =>
          items.some(hasActivity) ? (
            <DailyTable label="Totais por dia" fields={FIELDS} days={items.filter(hasActivity)} />
          ) : (
            <EmptyState
              icon={Receipt}
              title="Nenhum movimento no período"
              description="Escolha outras datas para ver vendas e repasses."
            />
          )
        }
      </QueryResult>
    </Panel>
  );
}

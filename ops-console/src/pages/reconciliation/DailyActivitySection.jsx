import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Scale } from 'lucide-react';

import { buildDailyActivityQuery } from '../../api/reconciliation';
import DailyTable from '../../components/DailyTable';
import EmptyState from '../../components/EmptyState';
import Panel from '../../components/Panel';
import PeriodFilter from '../../components/PeriodFilter';
import QueryResult from '../../components/QueryResult';
import Skeleton from '../../components/Skeleton';
import { usePeriod } from '../../hooks/usePeriod';
import {
  CENTS_PER_REAL,
  formatCents,
  formatCompactNumber,
  formatWholeLitres,
  MILLILITRES_PER_LITRE,
} from '../../utils/numbers';
import DailyChart from './DailyChart';

const MONEY_UNIT = {
  formatValue: formatCents,
  formatTick: (cents) => formatCompactNumber(cents / CENTS_PER_REAL),
};
const VOLUME_UNIT = {
  formatValue: (litresMilli) => `${formatWholeLitres(litresMilli)} L`,
  formatTick: (litresMilli) => formatCompactNumber(litresMilli / MILLILITRES_PER_LITRE),
};

const PAYMENT_SERIES = [
  { name: 'fuelCents', label: 'Combustível', color: 'var(--color-chart-fuel)' },
  { name: 'pixOutCents', label: 'Pix enviado', color: 'var(--color-chart-pix)' },
  { name: 'billCents', label: 'Boletos', color: 'var(--color-chart-bills)' },
  { name: 'cardCents', label: 'Cartão', color: 'var(--color-chart-card)' },
  { name: 'atmCents', label: 'Saques', color: 'var(--color-chart-atm)' },
];
const VOLUME_SERIES = { name: 'litresMilli', label: 'Litros', color: 'var(--color-chart-fuel)' };
const CASHBACK_SERIES = {
  name: 'cashbackCents',
  label: 'Cashback',
  color: 'var(--color-chart-cashback)',
};

const TABLE_FIELDS = [
  { name: 'pixInCents', label: 'Pix recebido' },
  ...PAYMENT_SERIES,
  { ...VOLUME_SERIES, formatValue: VOLUME_UNIT.formatValue },
  CASHBACK_SERIES,
];

const hasActivity = (day) => TABLE_FIELDS.some(({ name }) => day[name] > 0);

export default function DailyActivitySection() {
  const [period, changePeriod] = usePeriod();
  const query = useQuery({ ...buildDailyActivityQuery(period), placeholderData: keepPreviousData });

  return (
    <Panel
      title="Movimento por dia"
      actions={<PeriodFilter period={period} onChange={changePeriod} />}
    >
      <QueryResult query={query} skeleton={<Skeleton shape="blocks" count={2} />}>
        {({ items: days }) =>
          days.some(hasActivity) ? (
            <>
              <DailyChart
                title="Pagamentos"
                days={days}
                series={PAYMENT_SERIES}
                unit={MONEY_UNIT}
              />
              <div className="two-columns">
                <DailyChart
                  title="Litros"
                  days={days}
                  series={[VOLUME_SERIES]}
                  unit={VOLUME_UNIT}
                />
                <DailyChart
                  title="Cashback"
                  days={days}
                  series={[CASHBACK_SERIES]}
                  unit={MONEY_UNIT}
                />
              </div>
              <details>
                <summary>Ver em tabela</summary>
                <DailyTable
                  label="Movimento por dia"
                  fields={TABLE_FIELDS}
                  days={days.filter(hasActivity).reverse()}
                />
              </details>
            </>
          ) : (
            <EmptyState
              icon={Scale}
              title="Nenhum movimento no período"
              description="Escolha outras datas para ver litros, pagamentos e cashback."
            />
          )
        }
      </QueryResult>
    </Panel>
  );
}

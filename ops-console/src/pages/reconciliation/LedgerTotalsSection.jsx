import { useQuery } from '@tanstack/react-query';

import { buildLedgerTotalsQuery } from '../../api/reconciliation';
import DataTable from '../../components/DataTable';
import FigureList from '../../components/FigureList';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import Tag from '../../components/Tag';
import { SYSTEM_ACCOUNT_LABELS } from '../../labels/money';
import { formatCents, sumField } from '../../utils/numbers';

const AMOUNT_HEADERS = {
  fromDriversCents: 'Veio dos motoristas',
  toDriversCents: 'Foi para os motoristas',
  balanceCents: 'Saldo',
};

const COLUMNS = [
  { header: 'Conta', renderCell: ({ account }) => SYSTEM_ACCOUNT_LABELS[account] ?? 'Total' },
  ...Object.entries(AMOUNT_HEADERS).map(([name, header]) => ({
    header,
    align: 'end',
    renderCell: (row) => formatCents(row[name]),
  })),
];

function calculateStationDebt({ systemAccounts, stationPayoutCents }) {
  const payable = systemAccounts.find(({ account }) => account === 'station_payable');
  return payable.balanceCents - stationPayoutCents;
}

function getDifferenceTag({ differenceCents }) {
  if (differenceCents === 0) return { label: 'Fecha com o saldo dos motoristas', tone: 'success' };
  return { label: `Diferença de ${formatCents(differenceCents)}`, tone: 'danger' };
}

export default function LedgerTotalsSection() {
  const query = useQuery(buildLedgerTotalsQuery());
  const { data: totals } = query;

  return (
    <>
      <FigureList
        figures={{
          'Saldo dos motoristas': formatCents(totals?.driverBalanceCents),
          Reservado: formatCents(totals?.heldCents),
          'A repassar aos postos': formatCents(totals && calculateStationDebt(totals)),
          'Cashback a creditar': formatCents(totals?.pendingCashbackCents),
          Processando: formatCents(totals?.pendingPaymentCents),
        }}
      />
      <Panel title="Contas do sistema" tags={totals && <Tag {...getDifferenceTag(totals)} />}>
        <QueryResult query={query}>
          {({ systemAccounts }) => (
            <DataTable
              label="Contas do sistema"
              columns={COLUMNS}
              rows={systemAccounts}
              totalRow={Object.fromEntries(
                Object.keys(AMOUNT_HEADERS).map((name) => [name, sumField(systemAccounts, name)]),
              )}
              getRowKey={(row) => row.account}
            />
          )}
        </QueryResult>
      </Panel>
    </>
  );
}

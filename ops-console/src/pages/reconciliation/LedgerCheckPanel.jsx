import { useQuery, useQueryClient } from '@tanstack/react-query';
import { RotateCw } from 'lucide-react';
import { Link } from 'react-router';

import { buildLedgerCheckQuery } from '../../api/reconciliation';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import Panel from '../../components/Panel';
import Skeleton from '../../components/Skeleton';
import { formatDateTime } from '../../utils/dates';
import { formatCents } from '../../utils/numbers';

const INVARIANT_LABELS = {
  balance: 'Saldo da conta',
  held: 'Valor reservado',
  receivable: 'Valor adiantado',
  running_balance: 'Saldo após um lançamento',
  transaction_amount: 'Valor de uma transação',
};

const VIOLATION_COLUMNS = [
  {
    header: 'Divergência',
    renderCell: ({ accountId, invariant, transactionId }) => (
      <>
        <Link to={`/drivers/${accountId}`}>{INVARIANT_LABELS[invariant]}</Link>
        <small>
          <code>{transactionId ?? accountId}</code>
        </small>
      </>
    ),
  },
  { header: 'Gravado', align: 'end', renderCell: (row) => formatCents(row.storedCents) },
  { header: 'Calculado', align: 'end', renderCell: (row) => formatCents(row.computedCents) },
  {
    header: 'Diferença',
    align: 'end',
    renderCell: (row) => <strong>{formatCents(row.storedCents - row.computedCents)}</strong>,
  },
];

export default function LedgerCheckPanel() {
  const queryClient = useQueryClient();
  const { data: check, error, isFetching } = useQuery(buildLedgerCheckQuery());
  const action = (
    <Button
      size="small"
      icon={RotateCw}
      isPending={isFetching}
      onClick={() => queryClient.invalidateQueries()}
    >
      Conferir de novo
    </Button>
  );

  if (error)
    return (
      <AlertBanner tone="warning" title="Não deu para conferir os saldos" action={action}>
        {error.title}
      </AlertBanner>
    );
  if (!check) return <Skeleton shape="cards" count={1} />;

  const checkTime = `Conferido em ${formatDateTime(check.checkedAt)}.`;
  if (check.isConsistent) {
    return (
      <AlertBanner tone="success" title="Todos os saldos conferem" action={action}>
        Cada conta bate com os seus lançamentos e reservas. {checkTime}
      </AlertBanner>
    );
  }

  return (
    <>
      <AlertBanner tone="danger" title="Há saldos que não conferem" action={action}>
        Avise a equipe técnica agora e não corrija com ajustes. {checkTime}
      </AlertBanner>
      <Panel>
        <DataTable
          label="Divergências"
          columns={VIOLATION_COLUMNS}
          rows={check.violations}
          getRowKey={(_row, index) => index}
        />
      </Panel>
    </>
  );
}

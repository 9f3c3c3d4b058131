import { Banknote } from 'lucide-react';
import { object, string } from 'yup';

import { buildPayoutsQuery, recordPayout } from '../../api/stations';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import AmountField from '../../components/forms/AmountField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonField from '../../components/forms/ReasonField';
import TextField from '../../components/forms/TextField';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSession } from '../../hooks/useSession';
import { formatDateTime } from '../../utils/dates';
import { formatCents } from '../../utils/numbers';

const payoutSchema = object({
  amountCents: string().trim().required('Informe o valor.'),
  reference: string().trim().required('Informe o identificador da transferência.'),
});

const COLUMNS = [
  { header: 'Registrado em', renderCell: (payout) => formatDateTime(payout.createdAt) },
  { header: 'Transferência', renderCell: (payout) => <code>{payout.reference}</code> },
  { header: 'Registrado por', renderCell: (payout) => payout.staffName },
  {
    header: 'Valor',
    align: 'end',
    renderCell: (payout) => <strong>{formatCents(payout.amountCents)}</strong>,
  },
];

export default function PayoutsTab({ station }) {
  const { isAdmin } = useSession();
  const list = usePagedQuery(buildPayoutsQuery, { stationId: station.id });

  const action = isAdmin && (
    <FormDialogButton
      button={{ label: 'Registrar repasse', variant: 'primary' }}
      title="Registrar repasse"
      description="Registre uma transferência que o banco já fez ao posto. O registro não pode ser desfeito."
      submitLabel="Registrar"
      successMessage="Repasse registrado."
      form={{
        initialValues: { amountCents: '', reference: '', reason: '' },
        schema: payoutSchema,
        numberFormats: { amountCents: 'amount' },
        onSubmit: (values) => recordPayout(station.id, values),
      }}
    >
      <AmountField
        name="amountCents"
        label="Valor"
        hint={`A repassar: ${formatCents(station.owedCents)}.`}
      />
      <TextField
        name="reference"
        label="Identificador da transferência"
        hint="Como está no comprovante do banco."
      />
      <ReasonField isOptional />
    </FormDialogButton>
  );

  return (
    <Panel title="Repasses" actions={action}>
      <PagedResult
        list={list}
        emptyState={
          <EmptyState
            icon={Banknote}
            title="Nenhum repasse ainda"
            description="Depois de transferir as vendas ao posto, um administrador registra o repasse aqui."
          />
        }
      >
        {(payouts) => <DataTable label="Repasses" columns={COLUMNS} rows={payouts} />}
      </PagedResult>
    </Panel>
  );
}

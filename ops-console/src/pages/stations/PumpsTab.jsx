import { Fuel, Plus, QrCode } from 'lucide-react';
import { object, string } from 'yup';

import { addPump, removePump } from '../../api/stations';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import FormDialogButton from '../../components/forms/FormDialogButton';
import TextField from '../../components/forms/TextField';
import Panel from '../../components/Panel';
import { formatPumpCode } from '../../utils/text';

const pumpSchema = object({
  number: string()
    .trim()
    .matches(/^\d{1,2}$/, 'Use um número de 1 a 99.')
    .required('Informe o número.'),
});

export default function PumpsTab({ station }) {
  const { pumps } = station;
  const nextNumber = (pumps.at(-1)?.number ?? 0) + 1;

  const columns = [
    { header: 'Bomba', renderCell: (pump) => <strong>Bomba {pump.number}</strong> },
    { header: 'Código', renderCell: (pump) => <code>{formatPumpCode(pump.code)}</code> },
    {
      header: 'Ações',
      align: 'end',
      renderCell: (pump) => (
        <FormDialogButton
          button={{ label: 'Remover…', variant: 'caution', size: 'small' }}
          title={`Remover a bomba ${pump.number}`}
          description="O código e o QR impresso dela deixam de valer para sempre."
          submitLabel="Remover bomba"
          successMessage="Bomba removida."
          isDestructive
          form={{ onSubmit: () => removePump(station.id, pump.code) }}
        />
      ),
    },
  ];

  const actions = (
    <>
      {pumps.length > 0 && (
        <Button icon={QrCode} to={`/stations/${station.id}/qr-sheet`}>
          Folha de QR
        </Button>
      )}
      <FormDialogButton
        button={{ label: 'Nova bomba', variant: 'primary', icon: Plus }}
        title="Nova bomba"
        description="Ela ganha um código próprio. Depois, imprima a folha de QR."
        submitLabel="Adicionar bomba"
        successMessage="Bomba adicionada."
        form={{
          initialValues: { number: String(nextNumber) },
          schema: pumpSchema,
          onSubmit: ({ number }) => addPump(station.id, Number(number)),
        }}
      >
        <TextField
          name="number"
          label="Número"
          hint="O mesmo que está pintado na bomba."
          inputMode="numeric"
        />
      </FormDialogButton>
    </>
  );

  return (
    <Panel title="Bombas" actions={actions}>
      {pumps.length > 0 ? (
        <DataTable label="Bombas" columns={columns} rows={pumps} getRowKey={(pump) => pump.code} />
      ) : (
        <EmptyState
          icon={Fuel}
          title="Nenhuma bomba ainda"
          description="Adicione cada bomba de diesel para gerar o QR que o motorista lê."
        />
      )}
    </Panel>
  );
}

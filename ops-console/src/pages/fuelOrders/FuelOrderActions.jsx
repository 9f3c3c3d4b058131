import { object, string } from 'yup';

import { cancelFuelOrder, reverseFuelOrder, settleFuelOrder } from '../../api/fuelOrders';
import AmountField from '../../components/forms/AmountField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import ReasonField, { reasonSchema } from '../../components/forms/ReasonField';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { useSession } from '../../hooks/useSession';
import { FUEL_TYPE_LABELS } from '../../labels/fuel';
import { formatCents } from '../../utils/numbers';
import { isOrderOpen } from './isOrderOpen';

const settlementSchema = object({
  litresMilli: string().trim().required('Informe os litros.'),
  finalCents: string().trim().required('Informe o total.'),
  reason: reasonSchema,
});

export default function FuelOrderActions({ order }) {
  const { isAdmin } = useSession();

  if (order.status === 'settled' && isAdmin) {
    return (
      <ReasonDialogButton
        button={{ label: 'Estornar…', variant: 'caution', size: 'small' }}
        title="Estornar abastecimento"
        description={`O motorista recebe ${formatCents(order.finalCents)} de volta e perde o cashback. O valor sai do que ${order.station.name} tem a receber.`}
        submitLabel="Estornar abastecimento"
        successMessage="Abastecimento estornado."
        isDestructive
        onSubmit={(reason) => reverseFuelOrder(order.id, reason)}
      />
    );
  }
  if (!isOrderOpen(order)) return null;

  return (
    <div className="row">
      <ReasonDialogButton
        button={{ label: 'Cancelar…', variant: 'caution', size: 'small' }}
        title="Cancelar pedido"
        description={`Nada é cobrado, e a reserva de ${formatCents(order.maxCents)} volta ao saldo do motorista.`}
        submitLabel="Cancelar pedido"
        successMessage="Pedido cancelado."
        isDestructive
        onSubmit={(reason) => cancelFuelOrder(order.id, reason)}
      />
      <FormDialogButton
        button={{ label: 'Concluir…', size: 'small' }}
        title="Concluir abastecimento"
        description="Copie os números do cupom do posto. O total é debitado do motorista na hora."
        submitLabel="Concluir e debitar"
        successMessage="Abastecimento concluído."
        form={{
          initialValues: { litresMilli: '', finalCents: '', fuelType: order.fuelType, reason: '' },
          schema: settlementSchema,
          numberFormats: { litresMilli: 'volume', finalCents: 'amount' },
          onSubmit: (values) => settleFuelOrder(order.id, values),
        }}
      >
        <div className="field-row">
          <TextField name="litresMilli" label="Litros" hint="Ex.: 412,380" inputMode="decimal" />
          <AmountField
            name="finalCents"
            label="Total"
            hint={`Até ${formatCents(order.maxCents)}`}
          />
          <SelectField name="fuelType" label="Combustível" options={FUEL_TYPE_LABELS} />
        </div>
        <ReasonField />
      </FormDialogButton>
    </div>
  );
}

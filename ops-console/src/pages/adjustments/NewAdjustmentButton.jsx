import { object, string } from 'yup';

import { requestAdjustment } from '../../api/adjustments';
import AmountField from '../../components/forms/AmountField';
import ChoiceField from '../../components/forms/ChoiceField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonField, { reasonSchema } from '../../components/forms/ReasonField';
import TextField from '../../components/forms/TextField';
import { DIRECTION_LABELS } from '../../labels/money';
import { isOrderOpen } from '../fuelOrders/isOrderOpen';

const DIRECTION_CHOICES = [
  { value: 'in', label: DIRECTION_LABELS.in, description: 'O motorista recebe.' },
  { value: 'out', label: DIRECTION_LABELS.out, description: 'O motorista paga.' },
];

const adjustmentSchema = object({
  amountCents: string().trim().required('Informe o valor.'),
  description: string().trim().required('Informe o texto do extrato.'),
  reason: reasonSchema,
});

/** With the `ticket`'s ended fuel `order`, its station can be the other party. */
export default function NewAdjustmentButton({ accountId, driverName, ticket, order, size }) {
  const canInvolveStation = Boolean(order) && !isOrderOpen(order);
  const initialMovement =
    canInvolveStation && ticket.kind === 'late_settlement'
      ? { direction: 'out', fuelOrderId: order.id }
      : { direction: 'in', fuelOrderId: '' };

  return (
    <FormDialogButton
      button={{ label: 'Pedir ajuste…', size }}
      title="Pedir ajuste"
      description={`O saldo de ${driverName} só muda quando outro administrador aprovar.`}
      submitLabel="Enviar para aprovação"
      successMessage="Ajuste enviado para aprovação."
      form={{
        initialValues: { ...initialMovement, amountCents: '', description: '', reason: '' },
        schema: adjustmentSchema,
        numberFormats: { amountCents: 'amount' },
        onSubmit: (values) =>
          requestAdjustment({
            ...values,
            accountId,
            ticketId: ticket?.id,
            fuelOrderId: values.fuelOrderId || null,
          }),
      }}
    >
      <div className="field-row">
        <AmountField name="amountCents" label="Valor" />
        <TextField name="description" label="Texto do extrato" hint="O motorista lê este texto." />
      </div>
      <ChoiceField name="direction" label="Tipo" choices={DIRECTION_CHOICES} />
      {canInvolveStation && (
        <ChoiceField
          name="fuelOrderId"
          label="Outra parte"
          choices={[
            { value: '', label: 'Trecho', description: 'Usa a conta de ajustes.' },
            { value: order.id, label: order.station.name, description: 'Muda o valor a repassar.' },
          ]}
        />
      )}
      <ReasonField hint="Só a equipe lê." />
    </FormDialogButton>
  );
}

import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import AlertBanner from '../../../components/AlertBanner';
import { formatBillDay } from '../billDates';

function ClearingNotice({ lookup: { dueDate, paymentDeadline, lookupDate }, clearingDate }) {
  if (!dueDate || clearingDate <= dueDate) return null;
  if (clearingDate <= paymentDeadline) {
    const deadline = formatBillDay(paymentDeadline, lookupDate);
    return <AlertBanner message={`O vencimento não é dia útil. Não há multa até ${deadline}.`} />;
  }
  // The total of an overdue bill already covers every day up to today.
  if (clearingDate === lookupDate) return null;
  return (
    <AlertBanner
      tone="warning"
      title="Compensa depois do vencimento."
      message={`Só chega ${formatBillDay(clearingDate, lookupDate)}. Podem cobrar o atraso.`}
    />
  );
}

export default function BillNotices({ lookup, clearingDate }) {
  const { scheduledFor, lookupDate, amountRange } = lookup;
  return (
    <>
      {scheduledFor && (
        <AlertBanner
          icon={CalendarCheck}
          title={`Já agendada para ${formatBillDay(scheduledFor, lookupDate)}.`}
          message={
            amountRange
              ? 'Este será um pagamento a mais.'
              : 'Se pagar agora, cancelamos o agendamento.'
          }
        />
      )}
      <ClearingNotice lookup={lookup} clearingDate={clearingDate} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';

import { cancelBill } from '../../../api/bills';
import Button from '../../../components/Button';
import DestructiveRequestButton from '../../../components/DestructiveRequestButton';
import KeyValueList from '../../../components/KeyValueList';
import Panel from '../../../components/Panel';
import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenLayout from '../../../components/ScreenLayout';
import StatusHero from '../../../components/StatusHero';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { usePaymentRestriction } from '../../../hooks/usePaymentRestriction';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatCalendarDate, toCalendarDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/money';
import PaymentAlert from '../../payment/PaymentAlert';
import { formatBillDay } from '../billDates';
import { buildChargeRows, buildCodeRow, buildPayeeRow } from '../billRows';
import { useBillLookup } from '../useBillLookup';
import { useBillCacheWriter } from './useBills';

function describeSchedule({ status, scheduledFor, failureReason }, today) {
  if (status === 'cancelled') {
    const description = 'Este agendamento não vai tirar nada do seu saldo.';
    return { icon: CalendarX, tone: 'neutral', title: 'Agendamento cancelado', description };
  }
  if (status === 'failed') {
    const description = `${failureReason} Nada saiu do seu saldo.`;
    return { icon: CircleX, tone: 'danger', title: 'Agendamento não pago', description };
  }
  if (failureReason) {
    return { icon: CalendarClock, title: 'Conta ainda não paga', description: failureReason };
  }
  const description = `Pagamos ${formatBillDay(scheduledFor, today)}, a partir das 7h (Brasília). Deixe saldo na conta.`;
  return { icon: CalendarCheck, tone: 'success', title: 'Conta agendada', description };
}

function NewLookupFooter({ bill }) {
  const restriction = usePaymentRestriction();
  const { startLookup, error, isPending } = useBillLookup();
  return (
    <>
      <PaymentAlert payment={{ restriction, error }} />
      <Button
        label="Conferir e pagar"
        isDisabled={restriction !== null}
        isLoading={isPending}
        onPress={() => startLookup(bill.digitableLine)}
      />
    </>
  );
}

export default function ScheduleDetails({ bill }) {
  const navigation = useNavigation();
  const cacheBill = useBillCacheWriter();
  const hero = describeSchedule(bill, toCalendarDate(useServerTime()));
  useAnnouncement(hero.title);

  const isScheduled = bill.status === 'scheduled';
  const rows = [
    { label: 'Valor', value: formatCents(bill.totalCents) },
    buildPayeeRow(bill),
    { label: 'Dia agendado', value: formatCalendarDate(bill.scheduledFor) },
    ...buildChargeRows(bill),
    buildCodeRow(bill),
  ];
  const footer = isScheduled ? (
    <Button label="Pronto" onPress={navigation.goBack} />
  ) : (
    <NewLookupFooter bill={bill} />
  );

  return (
    <ScreenLayout leading="close" footer={footer}>
      {isScheduled && <ReadOnlyBanner message="O agendamento continua valendo." />}
      <StatusHero {...hero} />
      <Panel>
        <KeyValueList items={rows} />
      </Panel>
      {isScheduled && (
        <DestructiveRequestButton
          variant="text"
          label="Cancelar agendamento"
          message={`A conta de ${bill.payee} não será paga em ${formatCalendarDate(bill.scheduledFor)}.`}
          confirmLabel="Sim, cancelar"
          request={(api) => cancelBill(api, bill.id)}
          onSuccess={cacheBill}
        />
      )}
    </ScreenLayout>
  );
}

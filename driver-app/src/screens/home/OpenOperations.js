import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Fuel from 'lucide-react-native/icons/fuel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useStore } from 'zustand';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { buildStatusRoute } from '../../navigation/paymentDestinations';
import { formatTime } from '../../utils/dates';
import { useStoredReservation } from '../fuelCode/useFuelReservation';
import { useAmountFormatter } from './useAmountFormatter';

const UNKNOWN_OUTCOME = { title: 'Processando', icon: Hourglass, tone: 'warning' };
const KNOWN_OUTCOMES = {
  completed: { title: 'Pagamento conferido', icon: CircleCheck, tone: 'success' },
  failed: { title: 'Pagamento não realizado', icon: CircleX, tone: 'danger' },
};

function describeAttempt({ idempotencyKey, status, summary }, formatAmount) {
  return {
    id: idempotencyKey,
    ...(KNOWN_OUTCOMES[status] ?? UNKNOWN_OUTCOME),
    subtitle: `${formatAmount(summary.amountCents)} · ${summary.label} ${summary.recipient}`,
    route: buildStatusRoute(idempotencyKey),
  };
}

function describeFuelOrder({ id, status, station, pumpNumber }) {
  return {
    id,
    title: status === 'dispensing' ? 'Abastecendo' : 'Bomba liberada',
    subtitle: `${station.name} · bomba ${pumpNumber}`,
    icon: Fuel,
    tone: 'accent',
    route: { name: 'FuelOrder', params: { orderId: id } },
  };
}

/** `reservation` is null if the server has one whose response never reached this phone. */
function describeReservation(reservation, formatAmount) {
  return {
    id: 'fuelCode',
    title: 'Código para abastecer',
    subtitle: reservation
      ? `${formatAmount(reservation.maxCents)} reservados até ${formatTime(reservation.expiresAt)}`
      : 'Abra com internet para guardar no celular',
    icon: QrCode,
    tone: 'accent',
    route: { name: 'FuelCode' },
  };
}

/** Lists what is under way: payments with an unseen outcome, fill-ups and the fuel code. */
export default function OpenOperations({ account }) {
  const navigation = useNavigation();
  const { stores } = useServices();
  const attempts = useStore(stores.payments, (state) => state.attempts);
  const reservation = useStoredReservation();
  const formatAmount = useAmountFormatter();
  const serverTime = useServerTime();

  const hasFuelCode = reservation
    ? Date.parse(reservation.expiresAt) > serverTime
    : Boolean(account.openFuelReservationId);
  const operations = [
    ...attempts.map((attempt) => describeAttempt(attempt, formatAmount)),
    ...account.openFuelOrders.map(describeFuelOrder),
    ...(hasFuelCode ? [describeReservation(reservation, formatAmount)] : []),
  ];

  if (operations.length === 0) {
    return null;
  }
  return (
    <ListPanel isHighlighted>
      {operations.map(({ id, route, ...itemProps }) => (
        <ListItem
          key={id}
          {...itemProps}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </ListPanel>
  );
}

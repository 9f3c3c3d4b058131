import Check from 'lucide-react-native/icons/check';

import { STATUS_TAGS } from '../transactions/transactionTypes';

const DEBIT_LABELS = {
  adjustment: 'Descontado',
  atm: 'Sacado',
  cashback: 'Descontado',
  refund: 'Enviado',
};

/** Only a payment that reached its payee has a QR code and can be shared as proof. */
export function isSettled({ status }) {
  return status === 'completed' || status === 'reversed';
}

export function getStatusTag({ status, direction, type }) {
  const completedLabel = direction === 'in' ? 'Recebido' : (DEBIT_LABELS[type] ?? 'Pago');
  return STATUS_TAGS[status] ?? { label: completedLabel, tone: 'success', icon: Check };
}

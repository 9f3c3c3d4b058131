import { formatCents } from '../../utils/money';
import { describeTransactionType } from '../transactions/transactionTypes';

// Leaves room for the topic within the server's limit of 2,000 characters.
export const MAX_MESSAGE_LENGTH = 1900;

export const READ_ONLY_MESSAGE = 'Pode escrever agora e enviar quando a conexão voltar.';

export const TICKET_STATUS_TAGS = {
  open: { label: 'Em análise', tone: 'warning' },
  answered: { label: 'Respondido', tone: 'success' },
  closed: { label: 'Encerrado', tone: 'neutral' },
};

export function describeTicketTransaction({ transactionType, counterpartyName, amountCents }) {
  const { label, icon, tone } = describeTransactionType(transactionType);
  return {
    icon,
    tone,
    title: counterpartyName || label,
    subtitle: `${label} · ${formatCents(amountCents)}`,
  };
}

import { number, object, string } from 'yup';

import { formatCents } from '../../../utils/money';
import { LIMIT_PERIODS } from '../limits/limitPeriods';

export const MAX_MESSAGE_LENGTH = 140;

export const transferSchema = object({
  amountCents: number().min(1, 'Digite um valor.'),
  message: string().max(
    MAX_MESSAGE_LENGTH,
    ({ value }) => `A mensagem tem ${value.length} caracteres. O máximo é ${MAX_MESSAGE_LENGTH}.`,
  ),
});

export function getLimitError(amountCents, { period, remainingCents }) {
  if (amountCents <= remainingCents) return null;
  return `Passa do seu ${LIMIT_PERIODS[period].name}. Restam ${formatCents(remainingCents)}.`;
}

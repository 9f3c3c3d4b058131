import { formatBoleto } from '@brazilian-utils/brazilian-utils/format-boleto';
import { object, string } from 'yup';

import { keepDigits } from '../../../utils/masks';

const BANK_LINE_LENGTH = 47;
const MAX_TEXT_LENGTH = 2000;

export const boletoCodeSchema = object({
  text: string()
    .trim()
    .required('Digite ou cole o código do boleto.')
    .max(MAX_TEXT_LENGTH, 'O texto é longo demais. Cole só o código do boleto.'),
});

/** Groups digits as a boleto prints them. Other text stays whole, for the server to search. */
export function maskBoletoCode(text) {
  if (/[^\d\s.-]/.test(text)) return text;
  const digits = keepDigits(text);
  // `formatBoleto` groups a collection line only when it is complete, and drops excess digits.
  const isCollection = digits.startsWith('8');
  if (digits.length > BANK_LINE_LENGTH + (isCollection ? 1 : 0)) return text;
  return isCollection ? digits.replace(/(\d{11})(\d)/g, '$1-$2 ').trim() : formatBoleto(digits);
}

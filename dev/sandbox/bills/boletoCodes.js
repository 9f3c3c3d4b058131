import { generateBoleto } from '@brazilian-utils/brazilian-utils/generate-boleto';
import { isValidBoleto } from '@brazilian-utils/brazilian-utils/is-valid-boleto';
import dayjs from 'dayjs';

const DIGITS = [...'0123456789'];
const FIRST_FACTOR = { value: 1000, date: '2000-07-03' };
const FACTOR_CYCLE_DAYS = 9000;

function encodeDueDate(dueDate) {
  return FIRST_FACTOR.value + (dayjs(dueDate).diff(FIRST_FACTOR.date, 'day') % FACTOR_CYCLE_DAYS);
}

/**
 * Returns the two forms of a new bank boleto. The library generates random lines only, so this
 * overwrites the bank, the date and the amount, and keeps the check digits that it accepts.
 */
export function generateBoletoCodes({ bankCode, amountCents, dueDate }) {
  const randomLine = generateBoleto();
  const firstField = `${bankCode}9${randomLine.slice(4, 9)}`;
  const lastField = `${encodeDueDate(dueDate)}${String(amountCents).padStart(10, '0')}`;
  const digitableLine = DIGITS.flatMap((fieldDigit) =>
    DIGITS.map(
      (generalDigit) =>
        firstField + fieldDigit + randomLine.slice(10, 32) + generalDigit + lastField,
    ),
  ).find((line) => isValidBoleto(line));
  const barcode = digitableLine.replace(/^(.{4})(.{5}).(.{10}).(.{10}).(.{15})$/, '$1$5$2$3$4');
  return { digitableLine, barcode };
}

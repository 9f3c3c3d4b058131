import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import dayjs from 'dayjs';
import { object, string } from 'yup';

import { parseTypedDate, toCalendarDate } from '../../utils/dates';

const MAX_NAME_LENGTH = 120;
const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;

/** Returns the age in fractional years, by today's date in Brasília. */
function calculateAge(birthDate) {
  return dayjs.utc(toCalendarDate(Date.now())).diff(dayjs.utc(birthDate), 'year', true);
}

function validateBirthDate(typedDate, { createError }) {
  const birthDate = parseTypedDate(typedDate);
  const age = calculateAge(birthDate);
  if (!birthDate || age < 0 || age > MAX_AGE_YEARS) {
    return createError({ message: 'Confira a data. Exemplo: 14/03/1984' });
  }
  return age >= MIN_AGE_YEARS || createError({ message: 'É preciso ter 18 anos ou mais.' });
}

export const personalDataSchema = object({
  name: string()
    .trim()
    .required('Digite seu nome completo.')
    .max(MAX_NAME_LENGTH, `O nome pode ter até ${MAX_NAME_LENGTH} caracteres.`)
    .matches(/^\D*$/, 'O nome não pode ter números.')
    .matches(/\s/, { message: 'Digite nome e sobrenome.', excludeEmptyString: true }),
  cpf: string()
    .required('Digite seu CPF.')
    .test({
      message: 'CPF inválido. Confira os números.',
      skipAbsent: true,
      test: (cpf) => isValidCpf(cpf),
    }),
  birthDate: string()
    .required('Digite sua data de nascimento.')
    .test({ skipAbsent: true, test: validateBirthDate }),
});

/** Returns the fields of `draft` that a first submission and a resubmission share. */
export function toApplicationFields({ name, cpf, birthDate, address }) {
  return { name, cpf, birthDate: parseTypedDate(birthDate), address };
}

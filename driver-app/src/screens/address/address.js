import { isValidCep } from '@brazilian-utils/brazilian-utils/is-valid-cep';
import { object, string } from 'yup';

import { maskCep } from '../../utils/masks';

const MAX_TEXT_LENGTH = 100;
const MAX_NUMBER_LENGTH = 20;

function createTextSchema(maxLength = MAX_TEXT_LENGTH) {
  return string().trim().max(maxLength, `Use até ${maxLength} caracteres.`);
}

export const addressSchema = object({
  cep: string()
    .required('Digite o CEP.')
    .test({ message: 'O CEP tem 8 números.', skipAbsent: true, test: isValidCep }),
  street: createTextSchema().required('Digite a rua, avenida ou rodovia.'),
  number: createTextSchema(MAX_NUMBER_LENGTH).required('Digite o número ou S/N.'),
  complement: createTextSchema(),
  district: createTextSchema(),
  city: createTextSchema().required('Digite a cidade.'),
  uf: string().required('Escolha o estado.'),
});

/** Returns the values of `AddressFields` for `address`, or empty values without one. */
export function toAddressValues(address) {
  const entries = Object.keys(addressSchema.fields).map((name) => [name, address?.[name] ?? '']);
  const values = Object.fromEntries(entries);
  return { ...values, cep: maskCep(values.cep) };
}

export function formatAddress({ street, number, complement, district, city, uf }) {
  return [street, number, complement, district, city, uf]
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(', ');
}

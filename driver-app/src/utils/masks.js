import { formatCep } from '@brazilian-utils/brazilian-utils/format-cep';
import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { parseLicensePlate } from '@brazilian-utils/brazilian-utils/parse-license-plate';

const CPF_LENGTH = 11;
const MOBILE_NUMBER_LENGTH = 11;

export function keepDigits(text) {
  return text.replace(/\D/g, '');
}

export function groupCharacters(text, groupSize = 4) {
  return text.replace(new RegExp(`(.{${groupSize}})(?=.)`, 'g'), '$1 ');
}

export function maskCpf(text) {
  return formatCpf(text);
}

function maskCnpj(text) {
  return formatCnpj(text, { version: 2 });
}

/** Masks a CPF, or a CNPJ once `text` has a letter or more than 11 digits. */
export function maskTaxId(text) {
  const isCnpj = /[a-z]/i.test(text) || keepDigits(text).length > CPF_LENGTH;
  return isCnpj ? maskCnpj(text) : maskCpf(text);
}

/** Drops the country code and trunk prefix of a pasted number. 55 is also an area code. */
export function maskPhone(text) {
  const nationalNumber = keepDigits(text.replace(/\+\s*55/, ''))
    .replace(/^55(?=\d{11})/, '')
    .replace(/^0+/, '');
  return formatPhone(nationalNumber.slice(0, MOBILE_NUMBER_LENGTH), { mask: 'auto' });
}

export function maskCep(text) {
  return formatCep(text);
}

/** Masks DD/MM/AAAA. A single digit before a typed separator is padded: "1/3/" is "01/03". */
export function maskDate(text) {
  const digits = keepDigits(text.replace(/\b(\d)(?=[/.-])/g, '0$1'));
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('/');
}

export function maskPlate(text) {
  return parseLicensePlate(text);
}

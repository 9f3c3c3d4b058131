import { randomInt, randomUUID } from 'node:crypto';

import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';

// Eleven digits that are both a CPF and a mobile number are an ambiguous PIX key, which would
// make a test fail at random. Neither generator returns such a value.

export function generateDriverCpf() {
  const cpf = generateCpf();
  return isValidMobilePhone(cpf) ? generateDriverCpf() : cpf;
}

export function generateDriverPhone() {
  const digits = `6699${randomInt(1_000_000, 10_000_000)}`;
  return isValidCpf(digits) ? generateDriverPhone() : `+55${digits}`;
}

export function generateDriverEmail() {
  return `motorista.${randomUUID().slice(0, 8)}@example.com`;
}

import { hash } from 'node:crypto';

import { isValidCreditCard } from '@brazilian-utils/brazilian-utils/is-valid-credit-card';

// An invented issuer prefix.
const NUMBER_PREFIX = '9999';
const VALIDITY_YEARS = 5;

export function deriveDigits(seed, digitCount) {
  return String(BigInt(`0x${hash('sha256', seed)}`)).slice(-digitCount);
}

/** Derives the details on each call, because the sandbox's store is in the server's database. */
export function deriveCardDetails({ id, issuedAt }) {
  const payload = NUMBER_PREFIX + deriveDigits(`number ${id}`, 11);
  const candidates = Array.from({ length: 10 }, (_, checkDigit) => payload + checkDigit);
  const [year, month] = issuedAt.split('-');
  return {
    number: candidates.find((candidate) => isValidCreditCard(candidate)),
    expiry: `${month}/${String(Number(year) + VALIDITY_YEARS).slice(-2)}`,
    securityCode: deriveDigits(`securityCode ${id}`, 3),
  };
}

import { isValidEmail } from '@brazilian-utils/brazilian-utils/is-valid-email';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import { string } from 'yup';

import { maskPhone } from '../../utils/masks';

const isValidPhone = (phone) => isValidMobilePhone(maskPhone(phone));

/** @returns {'email' | 'phone'} */
export function getContactKind(contact) {
  return contact.includes('@') ? 'email' : 'phone';
}

function isValidContact(contact) {
  return getContactKind(contact) === 'email' ? isValidEmail(contact) : isValidPhone(contact);
}

export const phoneSchema = string().required('Digite seu celular.').test({
  message: 'Confira o número: são o DDD e mais 9 números.',
  skipAbsent: true,
  test: isValidPhone,
});

export const emailSchema = string().trim().required('Digite seu e-mail.').test({
  message: 'Confira o e-mail. Exemplo: nome@gmail.com',
  skipAbsent: true,
  test: isValidEmail,
});

export const contactSchema = string().trim().required('Digite seu celular ou seu e-mail.').test({
  message: 'Confira o e-mail, ou digite o celular com DDD.',
  skipAbsent: true,
  test: isValidContact,
});

/** Returns a phone number or e-mail address, however it was typed, in its usual written form. */
export function formatContact(contact) {
  return getContactKind(contact) === 'email' ? contact.trim().toLowerCase() : maskPhone(contact);
}

import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import { string } from 'yup';

import { maskPhone } from '../../utils/masks';

const isEmail = (contact) => contact.includes('@');

function isValidContact(contact) {
  return isEmail(contact)
    ? string().email().isValidSync(contact)
    : isValidMobilePhone(maskPhone(contact));
}

export const contactSchema = string().trim().required('Digite seu celular ou seu e-mail.').test({
  message: 'Confira o e-mail, ou digite o celular com DDD.',
  skipAbsent: true,
  test: isValidContact,
});

/** Returns a phone number or e-mail address, however it was typed, in its usual written form. */
export function formatContact(contact) {
  return isEmail(contact) ? contact.trim() : maskPhone(contact);
}

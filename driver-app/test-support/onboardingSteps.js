import { screen } from '@testing-library/react-native';

import { enterPin } from './enterPin';
import { fillField } from './fillField';
import { pressButton } from './pressButton';

/** Types `contact` into the field `label`, and then the code that `readCode(contact)` returns. */
export async function verifyContact(user, { label, contact, readCode = () => '135790' }) {
  await fillField(user, label, contact);
  await pressButton(user, 'Receber código');
  await fillField(user, 'Código de 6 números', await readCode(contact));
}

export async function fillPersonalData(user, overrides) {
  const { name, cpf, birthDate } = {
    name: 'Marta Oliveira Prado',
    cpf: '02059650593',
    birthDate: '14031984',
    ...overrides,
  };
  await fillField(user, 'Nome completo', name);
  await fillField(user, 'CPF', cpf);
  await fillField(user, 'Data de nascimento', birthDate);
}

export async function takePhoto(user, buttonName) {
  await pressButton(user, buttonName);
  await pressButton(user, 'Tirar foto');
  await pressButton(user, 'Usar esta foto');
}

export async function createPin(user, pin) {
  await enterPin(user, pin);
  await screen.findByText('Repita a senha');
  await enterPin(user, pin);
}

export async function acceptTermsAndSubmit(user) {
  await user.press(await screen.findByRole('checkbox'));
  await pressButton(user, 'Abrir minha conta');
}

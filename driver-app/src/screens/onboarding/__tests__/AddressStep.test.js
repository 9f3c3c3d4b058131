import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { ADDRESS, renderOnboardingStep } from '../../../../test-support/onboardingFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

async function enterCep(lookupResponse) {
  const app = await renderOnboardingStep('address', {
    draft: { address: null },
    responses: { 'GET /addresses/:cep': lookupResponse },
  });
  await fillField(app.user, 'CEP', '78705000');
  return app;
}

test('needs only a number after a known CEP, and accepts S/N', async () => {
  const { user } = await enterCep(ADDRESS);
  await screen.findByDisplayValue('Avenida Bandeirantes');

  await fillField(user, 'Número', 'S/N');
  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Suas fotos')).toBeOnTheScreen();
});

test('fills the state alone for a CEP with no known street', async () => {
  await enterCep({ cep: '78705000', uf: 'MT', city: null, district: null, street: null });

  expect(await screen.findByRole('button', { name: 'Estado: Mato Grosso' })).toBeOnTheScreen();
});

test('asks for the address when the lookup fails', async () => {
  await enterCep(NETWORK_ERROR);

  expect(await screen.findByText(/Complete abaixo/)).toBeOnTheScreen();
});

test('keeps a street that was typed during a slow lookup', async () => {
  const lookup = Promise.withResolvers();
  const { user } = await enterCep(() => lookup.promise);
  await fillField(user, 'Rua', 'Rodovia BR-163');

  lookup.resolve(ADDRESS);

  await screen.findByDisplayValue('Rondonópolis');
  expect(screen.getByLabelText('Rua')).toHaveDisplayValue('Rodovia BR-163');
});

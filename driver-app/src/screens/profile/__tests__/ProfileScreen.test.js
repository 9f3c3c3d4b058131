import { screen } from '@testing-library/react-native';

import { TERMS } from '../../../../test-support/onboardingFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

test('copies the account details', async () => {
  const { user, device } = await renderScreen('Profile', { account: { number: '10000001' } });

  await pressButton(user, 'Copiar dados da conta');

  expect(device.controls.state.clipboardText).toBe(
    'Marta Oliveira Prado\nTrecho\nAgência 0001\nConta 10000001',
  );
});

test('keeps keys, card and ATMs reachable offline', async () => {
  await renderScreen('Profile', { isOnline: false });

  for (const name of ['Chaves Pix', 'Meu cartão', 'Caixas 24 horas']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test('shows personal data in its written form', async () => {
  const { user } = await renderScreen('Profile', { responses: { 'GET /profile': PROFILE } });

  await pressButton(user, 'Meus dados');

  for (const text of ['020.596.505-93', '14/03/1984', '(65) 99942-5847', /CEP 78700-000/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('retries personal data after an error', async () => {
  const { user, server } = await renderScreen('PersonalData', {
    responses: { 'GET /profile': createProblem(429, 'rate_limited') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
  server.setResponse('GET /profile', PROFILE);

  await user.press(retryButton);

  expect(await screen.findByText('020.596.505-93')).toBeOnTheScreen();
});

test('dials the configured support number', async () => {
  const { user, device } = await renderScreen('Support', { responses: { 'GET /terms': TERMS } });

  await user.press(await screen.findByText('0800 000 0163'));

  expect(device.controls.state.openedUrls).toEqual(['tel:08000000163']);
});

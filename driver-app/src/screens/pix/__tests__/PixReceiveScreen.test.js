import { screen } from '@testing-library/react-native';

import { enterAmount } from '../../../../test-support/enterAmount';
import { buildAccount, buildTransaction } from '../../../../test-support/fixtures';
import { buildPixKey } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

const WAITING_TEXT = 'Avisamos aqui quando o dinheiro cair';
const BEFORE_OPENING = '2027-01-08T12:40:00Z';
const AFTER_OPENING = '2027-01-08T12:50:00Z';

function buildCredit(amountCents, createdAt) {
  return buildTransaction({ type: 'pix_in', direction: 'in', amountCents, createdAt });
}

function renderReceive({ keys = [buildPixKey()], routeName = 'PixReceive', account } = {}) {
  return renderScreen(routeName, {
    account,
    responses: {
      'GET /pix/keys': { items: keys },
      'GET /pix/keys/:id/code': ({ query }) => ({ brCode: `code-of-${query.amountCents}` }),
    },
  });
}

async function setAmount(user, cents) {
  await pressButton(user, 'Definir valor');
  await enterAmount(user, cents);
  await pressButton(user, 'Criar QR');
  await screen.findByText('Cobrança de');
}

async function receivePix({ server, refreshData }, amountCents) {
  const recentTransactions = [buildCredit(amountCents, AFTER_OPENING)];
  server.setResponse('GET /account', buildAccount({ recentTransactions }));
  await refreshData();
}

test('shares the code with its amount and no other text', async () => {
  const { user, device } = await renderReceive();
  await setAmount(user, 315_000);

  await pressButton(user, 'Compartilhar código Pix');

  expect(device.controls.state.sharedItems).toEqual([{ message: 'code-of-315000' }]);
});

test('copies the code of the random key when there is one', async () => {
  const randomKey = buildPixKey({ id: 'key-2', keyType: 'random', brCode: 'random-code' });
  const { user, device } = await renderReceive({ keys: [buildPixKey(), randomKey] });

  await pressButton(user, 'Copiar código');

  expect(device.controls.state.clipboardText).toBe('random-code');
});

test('announces a PIX of the requested amount', async () => {
  const app = await renderReceive();
  await setAmount(app.user, 5000);

  await receivePix(app, 5000);

  expect(await screen.findByText('O dinheiro caiu')).toBeOnTheScreen();
});

test('a PIX of another amount does not count as the payment', async () => {
  const app = await renderReceive();
  await setAmount(app.user, 5000);

  await receivePix(app, 50);

  expect(await screen.findByText(/Você recebeu R\$ 0,50/)).toBeOnTheScreen();
  expect(screen.getByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('a PIX from before the screen opened is not announced', async () => {
  await renderReceive({ account: { recentTransactions: [buildCredit(5000, BEFORE_OPENING)] } });

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('the QR opens for the first time without signal', async () => {
  const { user, server, setOnline } = await renderReceive({ routeName: 'PixHome' });
  server.setResponse('GET /pix/keys', NETWORK_ERROR);
  await setOnline(false);

  await pressButton(user, 'Receber');

  expect(await screen.findByRole('img', { name: 'QR do Pix' })).toBeOnTheScreen();
});

test('without a key, branch and account can still be shared', async () => {
  const { user, device } = await renderReceive({ keys: [], account: { number: '10000042' } });

  await pressButton(user, 'Compartilhar agência e conta');

  expect(device.controls.state.sharedItems[0].message).toContain(
    'Agência: 0001\nConta de pagamento: 10000042',
  );
});

import { act, screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildLookup } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const FIELD_LABEL = 'Chave Pix ou Copia e Cola';
const PASTED_CODE = 'Segue: 00020126360014BR.GOV.\nBCB.PIX0114+5565999425847';
const RECIPIENT = { id: 'recipient-1', name: 'Lucas Prado', institution: 'Caixa', docMasked: '' };

function renderPixHome({ responses, ...options } = {}) {
  return renderScreen('PixHome', {
    ...options,
    responses: {
      'GET /pix/recipients': { items: [RECIPIENT] },
      'GET /pix/keys/lookup': buildLookup(),
      'POST /pix/codes/lookup': buildLookup({ amountCents: 18_000, isAmountFixed: true }),
      ...responses,
    },
  });
}

test('a typed key is looked up once, on submission', async () => {
  const { user, server } = await renderPixHome();

  await user.type(screen.getByLabelText(FIELD_LABEL), 'a+b@example.com');
  await pressButton(user, 'Continuar');

  expect(await screen.findByRole('heading', { name: 'João Batista Lima' })).toBeOnTheScreen();
  expect(server.getRequests('GET /pix/keys/lookup')).toMatchObject([
    { query: { key: 'a+b@example.com' } },
  ]);
});

test('an empty field asks for a key', async () => {
  const { user } = await renderPixHome();

  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Digite a chave ou cole o código Pix.')).toBeOnTheScreen();
});

test('a pasted code with a fixed amount opens the confirmation', async () => {
  const { user } = await renderPixHome({ preset: { clipboardText: PASTED_CODE } });

  await pressButton(user, 'Colar');

  expect(await screen.findByRole('button', { name: 'Enviar R$ 180,00' })).toBeEnabled();
});

test('an empty clipboard is explained', async () => {
  const { user } = await renderPixHome({ preset: { clipboardText: '' } });

  await pressButton(user, 'Colar');

  expect(await screen.findByText(/Nada para colar/)).toBeOnTheScreen();
});

test('a refused key stays in the field beside its cause', async () => {
  const { user } = await renderPixHome({
    responses: { 'GET /pix/keys/lookup': createProblem(404, 'pix_key_not_found', 'Não achamos.') },
  });

  await fillField(user, FIELD_LABEL, 'joao@example.com');
  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Não achamos.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('joao@example.com');
});

test('ambiguous digits are looked up as the chosen type', async () => {
  const { user, server } = await renderPixHome({
    responses: { 'GET /pix/keys/lookup': createProblem(422, 'ambiguous_cpf_or_phone') },
  });
  await fillField(user, FIELD_LABEL, '62992112100');
  await pressButton(user, 'Continuar');
  await screen.findByText('629.921.121-00');
  server.setResponse('GET /pix/keys/lookup', buildLookup());

  await pressButton(user, /\(62\) 99211-2100/);

  await screen.findByText('João Batista Lima');
  expect(server.getRequests('GET /pix/keys/lookup')[1].query.keyType).toBe('phone');
});

test('a recent recipient opens with the result of a new lookup', async () => {
  const { user } = await renderPixHome({
    responses: {
      'POST /pix/recipients/recipient-1/lookup': buildLookup({ name: 'Lucas O. Prado' }),
    },
  });

  await pressButton(user, /Lucas Prado/);

  expect(await screen.findByText('Lucas O. Prado')).toBeOnTheScreen();
});

test('offline, sending is disabled and receiving is not', async () => {
  await renderPixHome({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Receber' })).toBeEnabled();
});

test('the scanner looks a refused code up only once', async () => {
  const { user, server, device } = await renderPixHome({
    responses: { 'POST /pix/codes/lookup': createProblem(422, 'charge_expired', 'Venceu.') },
  });
  await pressButton(user, 'Ler QR');
  await screen.findByText('Aponte para o QR de quem vai receber');

  await act(() => device.controls.scanCode(PASTED_CODE));
  await screen.findByText('Venceu.');
  await act(() => device.controls.scanCode(PASTED_CODE));

  expect(server.getRequests('POST /pix/codes/lookup')).toHaveLength(1);
});

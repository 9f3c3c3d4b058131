import { screen, waitFor } from '@testing-library/react';
import { AxiosError } from 'axios';
import { expect, test, vi } from 'vitest';

import { STATION, TICKET } from '../../test-support/records';
import { refuseWith, renderConsole } from '../../test-support/renderConsole';

const ANSWER_LABEL = 'Resposta ao motorista';

function renderPrices(responses) {
  return renderConsole('/stations/station-1/prices', {
    'GET /stations/station-1': STATION,
    ...responses,
  });
}

async function renderTypedAnswer(responses) {
  const controls = renderConsole('/tickets/ticket-1', {
    'GET /tickets/ticket-1': TICKET,
    ...responses,
  });
  await controls.fillField(ANSWER_LABEL, 'Vamos conferir.');
  return controls;
}

test('typed prices are saved as the server parses them', async () => {
  const savePrices = vi.fn();
  const { pressButton, fillField } = renderPrices({
    'POST /numbers/parse': { dieselS10Cents: 630, dieselS500Cents: 605 },
    'PUT /stations/station-1/prices': savePrices,
  });
  await pressButton('Alterar preços');
  await fillField('Litro do S10', 'R$ 6,3');

  await pressButton('Salvar preços');

  await waitFor(() =>
    expect(savePrices).toHaveBeenCalledWith({
      dieselS10Cents: 630,
      dieselS500Cents: 605,
      reason: '',
    }),
  );
});

test("the server's field error describes its field", async () => {
  const fieldErrors = { dieselS10Cents: 'Use no máximo dois números depois da vírgula.' };
  const { pressButton, fillField } = renderPrices({
    'POST /numbers/parse': refuseWith({ status: 422, code: 'validation_failed', fieldErrors }),
  });
  await pressButton('Alterar preços');
  await fillField('Litro do S10', '6,299');

  await pressButton('Salvar preços');

  expect(
    await screen.findByRole('textbox', { description: fieldErrors.dieselS10Cents }),
  ).toHaveValue('6,299');
});

test('a pasted coordinate pair fills both fields', async () => {
  const { pressButton, fillField } = renderConsole('/atms');
  await pressButton('Novo caixa');

  await fillField('Latitude', '-16.4673, -54.6372');

  expect(screen.getByLabelText('Latitude')).toHaveValue('-16.4673');
  expect(screen.getByLabelText('Longitude')).toHaveValue('-54.6372');
});

test('a network error keeps the typed answer', async () => {
  const { pressButton } = await renderTypedAnswer({
    'POST /tickets/ticket-1/answer': () => Promise.reject(new AxiosError('Network Error')),
  });

  await pressButton('Enviar resposta');

  await screen.findByText(/Sem conexão com o servidor/);
  expect(screen.getByLabelText(ANSWER_LABEL)).toHaveValue('Vamos conferir.');
});

test('a double click sends one answer', async () => {
  const sendAnswer = vi.fn(() => new Promise(() => {}));
  const { user } = await renderTypedAnswer({ 'POST /tickets/ticket-1/answer': sendAnswer });

  await user.dblClick(screen.getByText('Enviar resposta'));

  await waitFor(() => expect(sendAnswer).toHaveBeenCalledOnce());
});

test.each(['Postos', 'Sair'])('%s asks before it discards a typed answer', async (menuText) => {
  const { user, pressButton } = await renderTypedAnswer();
  await user.click(screen.getByText(menuText));

  await pressButton('Continuar editando');

  expect(screen.getByLabelText(ANSWER_LABEL)).toHaveValue('Vamos conferir.');
});

import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { buildReceipt, buildTicket } from '../../../../test-support/statementFixtures';
import { createProblem, NO_RESPONSE } from '../../../../test-support/stubServer';

const ANSWER = {
  id: 'message-1',
  author: 'staff',
  text: 'O banco confirmou o crédito.',
  createdAt: '2027-01-08T12:35:00Z',
};

async function renderReport({ topic, details, response = buildTicket() }) {
  const app = await renderScreen('ReportProblem', {
    params: { transactionId: 'transaction-1' },
    responses: {
      'GET /transactions/:id': buildReceipt(),
      'POST /tickets': response,
      'GET /tickets/:id': NO_RESPONSE,
    },
  });
  await app.user.press(await screen.findByRole('radio', { name: topic }));
  await app.user.paste(screen.getByLabelText(/Detalhes/), details);
  return app;
}

async function renderTicket(ticket, responses) {
  const app = await renderScreen('Ticket', {
    params: { ticketId: ticket.id },
    responses: { 'GET /tickets/:id': ticket, ...responses },
  });
  await screen.findByText('Protocolo');
  return app;
}

describe('ReportProblem', () => {
  test('sends the topic and the details as one message', async () => {
    const { user, server } = await renderReport({
      topic: 'Caí em um golpe',
      details: 'Frete falso',
    });

    await pressButton(user, 'Enviar');

    await screen.findByText('Protocolo');
    expect(server.getRequests('POST /tickets')[0].body).toEqual({
      transactionId: 'transaction-1',
      message: 'Caí em um golpe.\nFrete falso',
    });
  });

  test('shows the protocol number without waiting for another response', async () => {
    const response = buildTicket({ protocolNumber: '100042' });
    const { user } = await renderReport({ topic: 'O dinheiro não chegou', details: '', response });

    await pressButton(user, 'Enviar');

    expect(await screen.findByText('100042')).toBeOnTheScreen();
  });

  test('"Outro problema" requires details', async () => {
    const { user } = await renderReport({ topic: 'Outro problema', details: ' ' });

    await pressButton(user, 'Enviar');

    expect(await screen.findByText('Conte o que aconteceu.')).toBeOnTheScreen();
  });

  test('keeps the text after a refusal', async () => {
    const response = createProblem(429, 'rate_limited', 'Muitas tentativas.');
    const { user } = await renderReport({ topic: 'Outro problema', details: 'Sumiu', response });

    await pressButton(user, 'Enviar');

    await screen.findByText('Muitas tentativas.');
    expect(screen.getByLabelText('Detalhes')).toHaveDisplayValue('Sumiu');
  });

  test('asks before discarding typed text', async () => {
    const { user } = await renderReport({ topic: 'Outro problema', details: 'Sumiu' });

    await pressButton(user, 'Voltar');

    expect(screen.getByText('Sair sem salvar?')).toBeOnTheScreen();
  });
});

describe('Tickets', () => {
  test('a ticket opens from the list', async () => {
    const { user, getCurrentRoute } = await renderScreen('Tickets', {
      responses: { 'GET /tickets': { items: [buildTicket({ id: 'ticket-7' })], nextCursor: null } },
    });

    await user.press(await screen.findByText('Em análise'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Ticket', params: { ticketId: 'ticket-7' } });
  });

  test('an empty list says how to open a ticket', async () => {
    await renderScreen('Tickets', {
      responses: { 'GET /tickets': { items: [], nextCursor: null } },
    });

    expect(await screen.findByText(/toque em “Tive um problema”/)).toBeOnTheScreen();
  });
});

describe('Ticket', () => {
  test("shows the staff's answer", async () => {
    await renderTicket(buildTicket({ status: 'answered', messages: [ANSWER] }));

    expect(screen.getByText(ANSWER.text).parent).toHaveTextContent(/Equipe Trecho · hoje às 09:35/);
  });

  test('a reply joins the conversation', async () => {
    const { user } = await renderTicket(buildTicket({ status: 'answered', messages: [ANSWER] }), {
      'POST /tickets/:id/messages': ({ body }) =>
        buildTicket({ messages: [{ ...ANSWER, author: 'driver', text: body.message }] }),
    });

    await pressButton(user, 'Responder');
    await user.paste(screen.getByLabelText('Mensagem'), 'Ainda não caiu');
    await pressButton(user, 'Enviar');

    expect(await screen.findByText('Ainda não caiu')).toBeOnTheScreen();
  });

  test('a closed ticket takes no reply', async () => {
    await renderTicket(buildTicket({ status: 'closed' }));

    expect(screen.queryByRole('button', { name: /Responder|Escrever mais/ })).toBeNull();
  });

  test('a ticket that the system opened is not attributed to the driver', async () => {
    await renderTicket(buildTicket({ isDriverReport: false, transactionId: null }));

    expect(screen.queryByText(/^Você/)).toBeNull();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../test-support/renderScreen';

const NOTIFICATION = {
  id: 'notification-1',
  category: 'pix',
  subjectType: 'transaction',
  subjectId: 'transaction-1',
  title: 'Pix recebido',
  body: 'Grão Forte Log enviou R$ 7.400,00.',
  isRead: false,
  createdAt: '2027-01-08T12:12:00Z',
};

const buildPage = (items) => ({ items, nextCursor: null });

function renderNotifications(items, options) {
  return renderScreen('Notifications', {
    responses: { 'GET /notifications': buildPage(items), 'POST /notifications/read': null },
    ...options,
  });
}

test('explains an empty list', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('Nenhum aviso ainda')).toBeOnTheScreen();
});

test('marks the list as read up to its newest notification', async () => {
  const { server } = await renderNotifications([NOTIFICATION]);

  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { readUntil: '2027-01-08T12:12:00Z' } },
    ]),
  );
});

test('keeps a notification marked as new for the whole visit', async () => {
  const { server, refreshData } = await renderNotifications([NOTIFICATION]);
  await screen.findByText('Pix recebido');
  const laterNotification = { ...NOTIFICATION, id: 'notification-2', title: 'Cashback na conta' };

  server.setResponse(
    'GET /notifications',
    buildPage([laterNotification, { ...NOTIFICATION, isRead: true }]),
  );
  await refreshData();
  await screen.findByText('Cashback na conta');

  expect(screen.getAllByText('Nova ·')).toHaveLength(2);
});

test('opens the subject of a pressed notification', async () => {
  const { user, getCurrentRoute } = await renderNotifications([
    { ...NOTIFICATION, title: 'Pedido vencido', subjectType: 'fuel_order', subjectId: 'order-1' },
  ]);

  await user.press(await screen.findByText('Pedido vencido'));

  expect(getCurrentRoute()).toMatchObject({ name: 'FuelOrder', params: { orderId: 'order-1' } });
});

test('keeps the list readable offline', async () => {
  const { setOnline } = await renderNotifications([{ ...NOTIFICATION, isRead: true }]);
  await screen.findByText('Pix recebido');

  await setOnline(false);

  expect(screen.getByText(/Sem internet/)).toBeOnTheScreen();
  expect(screen.getByText('Hoje às 09:12')).toBeOnTheScreen();
});

test('does not repeat a refused permission request', async () => {
  await renderNotifications([], { preset: { permissions: { notifications: 'denied' } } });
  await screen.findByText('Nenhum aviso ainda');

  expect(screen.queryByRole('button', { name: 'Permitir avisos' })).not.toBeOnTheScreen();
});

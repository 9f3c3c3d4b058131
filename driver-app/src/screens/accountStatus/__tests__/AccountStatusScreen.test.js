import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../../test-support/fixtures';
import { TERMS } from '../../../../test-support/onboardingFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

function renderStatus(account, { application, ...options } = {}) {
  return renderScreen('AccountStatus', {
    account,
    responses: { 'GET /terms': TERMS, 'GET /onboarding/status': { ...application } },
    ...options,
  });
}

test('shows when a pending application was submitted', async () => {
  const application = { submittedAt: '2027-01-08T12:38:00Z' };

  await renderStatus({ kycStatus: 'pending_review' }, { application });

  expect(await screen.findByText('Hoje às 09:38')).toBeOnTheScreen();
});

test('changes by itself on approval', async () => {
  const { server, refreshData } = await renderStatus({ kycStatus: 'pending_review' });
  server.setResponse('GET /account', buildAccount({ kycStatus: 'approved' }));

  await refreshData();

  expect(screen.getByText('Conta aprovada')).toBeOnTheScreen();
});

test('asks to notify the driver while the application is pending', async () => {
  const preset = { permissions: { notifications: 'undetermined' } };

  await renderStatus({ kycStatus: 'pending_review' }, { preset });

  expect(await screen.findByRole('button', { name: 'Permitir avisos' })).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  const application = { rejectionReason: 'A selfie ficou escura.' };

  await renderStatus({ kycStatus: 'rejected' }, { application });

  expect(await screen.findByText(/A selfie ficou escura/)).toBeOnTheScreen();
});

test('calls support for a blocked account', async () => {
  const { user, device } = await renderStatus({ status: 'blocked' });

  await pressButton(user, /0800 000 0163/);

  expect(device.controls.state.openedUrls).toEqual(['tel:08000000163']);
});

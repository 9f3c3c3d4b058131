import { screen, waitFor } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { buildTransaction } from '../../../../test-support/fixtures';
import { pressBeforeRender } from '../../../../test-support/pressBeforeRender';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { buildReceipt } from '../../../../test-support/statementFixtures';

/** Opens the refund of a received PIX of R$ 100,00. */
function renderRefund(amounts) {
  const receipt = buildReceipt({
    type: 'pix_in',
    direction: 'in',
    amountCents: 10_000,
    ...amounts,
  });
  return renderScreen('PixRefund', {
    params: { transactionId: 'transaction-1' },
    responses: {
      'GET /transactions/transaction-1': receipt,
      'POST /pix/refunds': buildTransaction({ id: 'refund-1', type: 'refund' }),
    },
  });
}

test('refunds what is left by default', async () => {
  const { user, server, getCurrentRoute } = await renderRefund({ refundableCents: 6000 });

  await pressButton(user, 'Devolver R$ 60,00');
  await enterPin(user, '481629');

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ transactionId: 'refund-1' }));
  expect(server.getRequests('POST /pix/refunds')).toMatchObject([
    { body: { transactionId: 'transaction-1', amountCents: 6000 } },
  ]);
});

test('an amount above what is left cannot be sent', async () => {
  const { user } = await renderRefund({ refundableCents: 6000 });

  await pressButton(user, '1');

  expect(screen.getByRole('button', { name: 'Devolver R$ 600,01' })).toBeDisabled();
});

test('a fully refunded PIX says so', async () => {
  await renderRefund({ refundedCents: 10_000, refundableCents: 0 });

  expect(await screen.findByText('Este Pix já foi devolvido')).toBeOnTheScreen();
});

test('keeps every digit of an amount that is pressed before a render', async () => {
  const { user } = await renderRefund({ refundableCents: 6000 });
  await pressButton(user, 'Outro valor');

  await pressBeforeRender('1250');

  expect(screen.getByRole('button', { name: 'Devolver R$ 12,50' })).toBeOnTheScreen();
});

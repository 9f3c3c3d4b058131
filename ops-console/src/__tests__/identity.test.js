import { fireEvent, screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';

import { REVIEW } from '../../test-support/records';
import { createPage, refuseWith, renderConsole } from '../../test-support/renderConsole';

const LATER_REVIEW = { ...REVIEW, id: 'review-2', createdAt: '2026-03-10T13:00:00Z' };

function renderQueue(responses) {
  return renderConsole('/identity', {
    'GET /identity-reviews': createPage(REVIEW, LATER_REVIEW),
    'GET /identity-reviews/review-1': REVIEW,
    ...responses,
  });
}

async function loadPhotos() {
  for (const button of await screen.findAllByLabelText(/^Ampliar/)) {
    fireEvent.load(button.querySelector('img'));
  }
}

test('approval is disabled until the photos have loaded', async () => {
  renderQueue();

  expect(await screen.findByText('Aprovar conta')).toHaveAttribute('aria-disabled', 'true');
});

test('approval opens the next review', async () => {
  const { pressButton, getUrl } = renderQueue({ 'POST /identity-reviews/review-1/approve': '' });
  await loadPhotos();

  await pressButton('Aprovar conta');

  await waitFor(() => expect(getUrl()).toBe('/identity/review-2'));
});

test('a review that another analyst decided shows that decision', async () => {
  const decidedReview = { ...REVIEW, status: 'rejected', rejectionReason: 'Foto escura' };
  const { pressButton } = renderQueue({
    'GET /identity-reviews/review-1': vi.fn(() => decidedReview).mockReturnValueOnce(REVIEW),
    'POST /identity-reviews/review-1/approve': refuseWith({
      status: 409,
      code: 'review_already_decided',
    }),
  });
  await loadPhotos();

  await pressButton('Aprovar conta');

  expect(await screen.findByText(/Motivo da recusa: Foto escura/)).toBeInTheDocument();
});

test('revealing the CPF sends a reason for the audit log', async () => {
  const revealData = vi.fn(() => ({ cpf: '123.456.789-09' }));
  const { pressButton } = renderQueue({ 'POST /drivers/account-1/reveal': revealData });

  await pressButton('Mostrar');

  await screen.findByText('123.456.789-09');
  expect(revealData).toHaveBeenCalledWith({ reason: 'Análise de identidade' });
});

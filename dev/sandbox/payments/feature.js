import { renderButton, renderTable, renderTag } from '../page/components.js';
import { formatCents } from '../page/format.js';
import { html } from '../page/html.js';
import {
  createPayment,
  getPaymentResult,
  getPayments,
  PAYMENT_OUTCOMES,
  resolvePayment,
  scheduleResolution,
} from './payments.js';

const MAX_RENDERED_PAYMENTS = 5;
const STATUS_TONES = { completed: 'success', pending: 'warning', rejected: 'danger' };

function defineSwitches(switches) {
  switches.define('paymentOutcome', {
    label: 'Outgoing payments',
    options: Object.entries(PAYMENT_OUTCOMES).map(([value, { label }]) => ({ value, label })),
  });
  switches.define('pendingPaymentSeconds', {
    label: 'A pending payment resolves',
    options: [
      { value: 10, label: 'After 10 seconds' },
      { value: 60, label: 'After 1 minute' },
      { value: 0, label: 'When told to' },
    ],
  });
}

function renderPayments(payments) {
  return renderTable({
    headings: ['Payment', 'Amount', 'Status', ''],
    emptyText: 'No payments yet. Send a PIX or pay a bill in the app.',
    rows: payments
      .filter(({ status }, index) => index < MAX_RENDERED_PAYMENTS || status === 'pending')
      .map(({ paymentId, instruction, amountCents, status }) => [
        html`<strong>${instruction.kind}</strong><small>${paymentId}</small>`,
        formatCents(amountCents),
        renderTag(status, STATUS_TONES[status]),
        status === 'pending' &&
          renderButton({ label: 'Resolve', path: `/payments/${paymentId}/resolve` }),
      ]),
  });
}

export default function registerPayments(sandbox) {
  const { control, gateway, pageSections, switches } = sandbox;
  const payments = getPayments(sandbox);
  const listPendingIds = () =>
    payments.list().flatMap(({ paymentId, status }) => (status === 'pending' ? [paymentId] : []));

  defineSwitches(switches);
  for (const paymentId of listPendingIds()) scheduleResolution(sandbox, paymentId);

  gateway.post('/payments', async (request, response) => {
    const existingPayment = payments.get(request.body.paymentId);
    const payment = existingPayment ?? (await createPayment(sandbox, request.body));
    if (!existingPayment && payment.outcome === 'reply_lost') response.destroy();
    else response.json(getPaymentResult(payment));
  });

  control.get('/payments', ({ query }, response) => {
    const isSelected = ({ paymentId }) => !query.paymentId || paymentId === query.paymentId;
    response.json({ items: payments.list().filter(isSelected).reverse() });
  });

  control.post('/payments/resolve', async (_request, response) => {
    const items = await Promise.all(listPendingIds().map((id) => resolvePayment(sandbox, id)));
    response.json({ items });
  });

  control.post('/payments/:paymentId/resolve', async (request, response) => {
    response.json(await resolvePayment(sandbox, request.params.paymentId));
  });

  pageSections.push({
    id: 'payments',
    order: 70,
    title: 'Outgoing payments',
    description: 'The PIX transfers, refunds and bill payments that reached the banking partner.',
    renderState: () => renderPayments(payments.list().reverse()),
  });
}

import {
  AMOUNT_FIELD,
  renderBarcode,
  renderCode,
  renderForm,
  renderTable,
} from '../page/components.js';
import { formatCents } from '../page/format.js';
import { html } from '../page/html.js';
import { getPayments, PAYMENT_OUTCOMES } from '../payments/payments.js';
import { GATEWAY_DOWN_KEY, NOT_FOUND_KEY, OUTCOMES_BY_KEY } from './directory.js';
import { listCodes } from './sampleCodes.js';

const MAX_OPTION_COUNT = 20;

function renderTransferForm({ store }) {
  const [firstDriver] = store.getCollection('drivers').list();
  return renderForm({
    path: '/incoming-pix',
    submitLabel: 'Send PIX',
    fields: [
      { name: 'cpf', label: "Driver's CPF", value: firstDriver?.cpf },
      { ...AMOUNT_FIELD, value: 315_000 },
      { name: 'message', label: 'Message', value: 'Adiantamento de frete', isOptional: true },
    ],
  });
}

function renderCodePaymentForm() {
  return renderForm({
    path: '/incoming-pix/code',
    submitLabel: 'Pay code',
    fields: [
      { name: 'brCode', label: 'Code copied in the app' },
      { ...AMOUNT_FIELD, label: 'Amount, if it has none (R$)', value: 10_000 },
    ],
  });
}

function renderRefundForm(sandbox) {
  const options = getPayments(sandbox)
    .list()
    .filter(({ instruction, status }) => instruction.kind === 'pix' && status === 'completed')
    .slice(-MAX_OPTION_COUNT)
    .reverse()
    .map(({ instruction, amountCents }) => ({
      value: instruction.endToEndId,
      label: `${formatCents(amountCents)} to ${instruction.recipient.name}`,
    }));
  const fields = [
    { name: 'originalEndToEndId', label: 'PIX that a driver sent', type: 'select', options },
    { ...AMOUNT_FIELD, value: 1000 },
  ];
  return options.length > 0 && renderForm({ path: '/pix-refunds', submitLabel: 'Refund', fields });
}

function renderKeys() {
  const rows = [
    ...Array.from(OUTCOMES_BY_KEY, ([key, outcome]) => [key, PAYMENT_OUTCOMES[outcome].label]),
    [NOT_FOUND_KEY, 'Key not found'],
    [GATEWAY_DOWN_KEY, 'Gateway down'],
  ];
  return renderTable({
    headings: ['Key', 'Outcome'],
    rows: rows.map(([key, outcome]) => [renderCode(key), outcome]),
  });
}

function renderCodeCard({ label, value }) {
  return html`
    <div class="card">
      ${renderBarcode({ symbology: 'qrcode', text: value, label: `QR code: ${label}` })}
      <strong>${label}</strong>
      <button class="code" data-copy="${value}">Copy code</button>
    </div>
  `;
}

export function registerPageSections(sandbox) {
  sandbox.pageSections.push(
    {
      id: 'pix',
      order: 30,
      title: 'Incoming PIX',
      description: 'Pay a driver from another bank, or refund a PIX that a driver sent.',
      renderControls: () => [
        renderTransferForm(sandbox),
        renderCodePaymentForm(),
        renderRefundForm(sandbox),
      ],
    },
    {
      id: 'pix-keys',
      order: 31,
      title: 'PIX keys',
      description: 'Any well-formed key finds an invented recipient. These force an outcome.',
      renderState: renderKeys,
    },
    {
      id: 'pix-codes',
      order: 32,
      title: 'PIX codes',
      description: 'Scan or paste these in the app. A dynamic code can be paid once.',
      renderState: () => html`<div class="cards">${listCodes(sandbox).map(renderCodeCard)}</div>`,
      renderControls: () =>
        renderForm({
          path: '/pix-charges',
          submitLabel: 'Create dynamic code',
          fields: [{ ...AMOUNT_FIELD, value: 25_000 }],
        }),
    },
  );
}

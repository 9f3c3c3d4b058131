import {
  AMOUNT_FIELD,
  renderButton,
  renderCode,
  renderForm,
  renderTable,
  renderTag,
} from '../page/components.js';
import { formatCents } from '../page/format.js';
import { html } from '../page/html.js';
import { listCurrentCards } from './cards.js';
import { DEFAULT_MERCHANT_NAMES, getOperations } from './operations.js';

const MAX_RENDERED_ROWS = 6;
const MAX_OPTION_COUNT = 20;
const STATUS_TONES = { authorised: 'warning', captured: 'success', declined: 'danger' };
const NEXT_SHIPMENT_STEPS = {
  preparing: [{ label: 'Ship', status: 'shipped' }],
  shipped: [
    { label: 'Deliver', status: 'delivered' },
    { label: 'Return to sender', status: 'returned' },
  ],
};
const CAPTURE_OPTIONS = [
  { value: true, label: 'At once' },
  { value: false, label: 'Later' },
];
const CHECK_OPTIONS = [
  { value: null, label: 'Correct' },
  { value: 'card_pin', label: 'Incorrect card PIN' },
  { value: 'card_details', label: 'Incorrect security code' },
];

const listPhysicalCards = (sandbox) =>
  listCurrentCards(sandbox).filter(({ kind }) => kind === 'physical');
const listRecentOperations = (sandbox) =>
  getOperations(sandbox).list().slice(-MAX_RENDERED_ROWS).reverse();

function renderOperationActions({ authorisationId, status, capturedCents, refundedCents }) {
  const body = { authorisationId };
  if (status === 'authorised') {
    return [
      renderButton({ label: 'Capture', path: '/card-captures', body }),
      renderButton({ label: 'Reverse', path: '/card-reversals', body }),
    ];
  }
  return (
    capturedCents > refundedCents && renderButton({ label: 'Refund', path: '/card-refunds', body })
  );
}

function renderOperationCells(operation) {
  const { merchantName, kind, status, reason, amountCents, capturedCents, refundedCents } =
    operation;
  const note = refundedCents > 0 ? `${formatCents(refundedCents)} refunded` : reason;
  return [
    html`<strong>${merchantName}</strong><small>${kind}</small>`,
    formatCents(capturedCents || amountCents),
    html`${renderTag(status, STATUS_TONES[status])}<small>${note}</small>`,
    renderOperationActions(operation),
  ];
}

function renderCardForm(cards, { fields, ...form }) {
  const options = cards.slice(-MAX_OPTION_COUNT).map(({ id, holderName, kind, last4 }) => ({
    value: id,
    label: `${holderName}, ${kind} ${last4}`,
  }));
  const cardField = { name: 'cardId', label: 'Card', type: 'select', options };
  return cards.length > 0 && renderForm({ ...form, fields: [cardField, ...fields] });
}

/** Renders a form that sends another amount for one of the `operations` that have `status`. */
function renderAmountForm(operations, status, form) {
  const options = operations
    .filter((operation) => operation.status === status)
    .map(({ authorisationId, merchantName, amountCents }) => ({
      value: authorisationId,
      label: `${formatCents(amountCents)} at ${merchantName}`,
    }));
  const fields = [
    { name: 'authorisationId', label: 'Operation', type: 'select', options },
    AMOUNT_FIELD,
  ];
  return options.length > 0 && renderForm({ ...form, fields, isSecondary: true });
}

function renderOperationForms(sandbox) {
  const operations = listRecentOperations(sandbox);
  return [
    renderCardForm(listCurrentCards(sandbox), {
      path: '/card-purchases',
      submitLabel: 'Make purchase',
      fields: [
        { name: 'merchantName', label: 'Merchant', value: DEFAULT_MERCHANT_NAMES.purchase },
        { ...AMOUNT_FIELD, value: 4890 },
        { name: 'isCaptured', label: 'Capture', type: 'select', options: CAPTURE_OPTIONS },
        { name: 'failedCheck', label: 'Typed data', type: 'select', options: CHECK_OPTIONS },
      ],
    }),
    renderCardForm(listPhysicalCards(sandbox), {
      path: '/card-withdrawals',
      submitLabel: 'Withdraw cash',
      fields: [{ ...AMOUNT_FIELD, value: 20_000 }],
    }),
    renderAmountForm(operations, 'authorised', {
      path: '/card-captures',
      submitLabel: 'Capture another amount',
    }),
    renderAmountForm(operations, 'captured', {
      path: '/card-refunds',
      submitLabel: 'Refund in part',
    }),
  ];
}

function renderDeliveryCells({ id: cardId, holderName, deliveryAddress, last4, shippingStatus }) {
  return [
    html`<strong>${holderName}</strong><small>${deliveryAddress.city}</small>`,
    renderCode(last4),
    renderTag(shippingStatus, shippingStatus === 'delivered' ? 'success' : 'warning'),
    NEXT_SHIPMENT_STEPS[shippingStatus]?.map(({ label, status }) =>
      renderButton({ label, path: '/card-shipments', body: { cardId, status } }),
    ),
  ];
}

export function registerPageSections(sandbox) {
  sandbox.pageSections.push(
    {
      id: 'card-operations',
      order: 60,
      title: 'Card purchases',
      description: "Use a driver's card at a shop or an ATM. A withdrawal needs a physical card.",
      renderState: () =>
        renderTable({
          headings: ['Merchant', 'Amount', 'Status', ''],
          emptyText: 'No purchases or withdrawals yet.',
          rows: listRecentOperations(sandbox).map(renderOperationCells),
        }),
      renderControls: () => renderOperationForms(sandbox),
    },
    {
      id: 'card-deliveries',
      order: 61,
      title: 'Card deliveries',
      description: 'Advance a delivery, then activate the card in the app with its last 4 digits.',
      renderState: () =>
        renderTable({
          headings: ['Holder', 'Last 4 digits', 'Status', ''],
          emptyText: 'No physical cards yet. Request one in the app and it appears here.',
          rows: listPhysicalCards(sandbox)
            .slice(-MAX_RENDERED_ROWS)
            .reverse()
            .map(renderDeliveryCells),
        }),
    },
  );
}

import { formatBoleto } from '@brazilian-utils/brazilian-utils/format-boleto';

import { renderBarcode, renderCode, renderForm } from '../page/components.js';
import { formatCents } from '../page/format.js';
import { html } from '../page/html.js';
import { BILL_KINDS, issueBill } from './issuance.js';
import { DEFAULT_PAYEE, getBills, getPaidBarcodes, registerRegistry } from './registry.js';

const MAX_LISTED_BILLS = 4;
const TRAFFIC_FINE = {
  kind: 'current',
  payee: 'Departamento de Trânsito',
  amountCents: 19_523,
  barcode: '87800000001952388178570955003994871750103965',
  digitableLine: '878000000016952388178574095500399480717501039650',
};

/** Returns the newest bills and a collection boleto, each with a `label`. */
function listBills(sandbox) {
  const bills = [...getBills(sandbox).list().slice(-MAX_LISTED_BILLS).reverse(), TRAFFIC_FINE];
  return bills.map((bill) => {
    const { label } = BILL_KINDS[getPaidBarcodes(sandbox).get(bill.barcode) ? 'paid' : bill.kind];
    const summary = bill.amountRange ? 'Open amount' : `${label}, ${formatCents(bill.amountCents)}`;
    return { ...bill, label: `${summary}: ${bill.payee}` };
  });
}

function renderBillCard({ label, barcode, digitableLine }) {
  return html`
    <div class="card">
      <strong>${label}</strong>
      ${renderBarcode({ symbology: 'interleaved2of5', text: barcode, label: `Barcode: ${label}` })}
      <div>${renderCode(formatBoleto(digitableLine))}</div>
    </div>
  `;
}

function renderIssuanceForm() {
  const options = Object.entries(BILL_KINDS).map(([value, { label }]) => ({ value, label }));
  return renderForm({
    path: '/bills',
    submitLabel: 'Issue bill',
    fields: [
      { name: 'kind', label: 'Kind', type: 'select', options },
      { name: 'payee', label: 'Payee', value: DEFAULT_PAYEE },
      { name: 'amountCents', label: 'Amount (R$)', type: 'cents', value: 125_000 },
      { name: 'dueDate', label: 'Due date (optional)', type: 'date', isOptional: true },
    ],
  });
}

export default function registerBills(sandbox) {
  registerRegistry(sandbox);

  sandbox.control.post('/bills', async (request, response) => {
    response.json(await issueBill(sandbox, request.body));
  });

  sandbox.scannableSources.push(() =>
    listBills(sandbox).map(({ label, barcode }) => ({ kind: 'bill', label, value: barcode })),
  );

  sandbox.pageSections.push({
    id: 'bills',
    order: 34,
    title: 'Bills',
    description: 'Scan or paste these in the app. Any other valid boleto works too.',
    renderState: () => listBills(sandbox).map(renderBillCard),
    renderControls: renderIssuanceForm,
  });
}

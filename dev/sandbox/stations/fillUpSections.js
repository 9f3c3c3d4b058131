import {
  renderButton,
  renderEmptyState,
  renderForm,
  renderTable,
  renderTag,
} from '../page/components.js';
import { formatCents, formatLitres, formatTime } from '../page/format.js';
import { html } from '../page/html.js';
import { getFuelOrders, getPumpPriceCents } from './fuelOrders.js';
import { renderSelectedStation } from './renderSelectedStation.js';
import { pollOpenOrders } from './stations.js';

const MAX_RENDERED_ORDERS = 3;
const REVERSAL_WINDOW_MS = 24 * 3_600_000;
const MAX_LITRES = 3000;
// Less than the hold, so that the receipt shows the remainder returning to the balance.
const SUGGESTED_HOLD_FRACTION = 0.9;
const FUEL_LABELS = { diesel_s10: 'Diesel S10', diesel_s500: 'Diesel S500', other: 'Other fuel' };
const STATUS_TONES = { dispensing: 'warning', settled: 'success', reversed: 'danger' };

function renderOrderButton(order, label, action) {
  return renderButton({ label, path: `/fuel-orders/${order.id}/${action}` });
}

function renderSettlementForm(order) {
  const holdLitres = Math.min(order.maxCents / getPumpPriceCents(order), MAX_LITRES);
  const value = Math.floor(holdLitres * SUGGESTED_HOLD_FRACTION) * 1000;
  return renderForm({
    path: `/fuel-orders/${order.id}/settle`,
    submitLabel: 'Finish fill-up',
    fields: [
      { name: 'litresMilli', label: 'Litres', type: 'millilitres', value },
      { name: 'finalCents', label: 'Total in R$ (optional)', type: 'cents', isOptional: true },
    ],
  });
}

function renderOpenOrder(order) {
  const { confirmationNumber, pumpNumber, status } = order;
  return html`
    <div class="card highlighted">
      <div class="summary">
        <div class="figure">
          Order ${confirmationNumber} at pump ${pumpNumber}
          ${renderTag(status, STATUS_TONES[status])}
          <small>
            ${FUEL_LABELS[order.fuelType]} at ${formatCents(getPumpPriceCents(order))} a litre, up
            to ${formatCents(order.maxCents)}
          </small>
        </div>
        <div class="actions">
          ${status === 'authorised' && renderOrderButton(order, 'Start dispensing', 'start')}
          ${renderOrderButton(order, 'Cancel order', 'cancel')}
        </div>
      </div>
      ${renderSettlementForm(order)}
    </div>
  `;
}

async function renderOpenOrders(sandbox, station) {
  if (!station.isConnected) return renderEmptyState(`Reconnect ${station.name} to see its orders.`);
  const orders = await pollOpenOrders(sandbox, station);
  if (orders.length > 0) return orders.map(renderOpenOrder);
  return renderEmptyState(`No open order at ${station.name}. Release a pump in the app.`);
}

/** Renders the latest orders that the station can still reverse, or has reversed. */
async function renderSettledOrders(sandbox, station) {
  const earliestTime = (await sandbox.getCurrentTime()) - REVERSAL_WINDOW_MS;
  const rows = getFuelOrders(sandbox)
    .list()
    .filter((order) => order.stationId === station.id && new Date(order.settledAt) > earliestTime)
    .slice(-MAX_RENDERED_ORDERS)
    .reverse()
    .map((order) => [
      html`<strong>Order ${order.confirmationNumber}</strong>
        <small>${formatTime(order.settledAt)}</small>`,
      formatLitres(order.litresMilli),
      formatCents(order.finalCents),
      renderTag(order.status, STATUS_TONES[order.status]),
      order.status === 'settled' && renderOrderButton(order, 'Reverse', 'reverse'),
    ]);
  const headings = ['Last 24 hours', 'Volume', 'Total', 'Status', ''];
  return rows.length > 0 && renderTable({ headings, rows });
}

function renderRedemptionForm(station) {
  const options = station.pumps.map(({ code, number }) => ({ value: code, label: number }));
  return renderForm({
    path: '/fuel-codes/redeem',
    submitLabel: 'Redeem code',
    body: { stationId: station.id },
    fields: [
      { name: 'fuelCode', label: 'Fuel code (12 digits)' },
      { name: 'pumpCode', label: `Pump at ${station.name}`, type: 'select', options },
    ],
  });
}

export function addFillUpSections(sandbox) {
  sandbox.pageSections.push(
    {
      id: 'fill-ups',
      order: 22,
      title: 'Fill-ups',
      description: 'Play the attendant: report the litres of a released pump.',
      renderState: () =>
        renderSelectedStation(sandbox, async (station) => [
          await renderOpenOrders(sandbox, station),
          await renderSettledOrders(sandbox, station),
        ]),
    },
    {
      id: 'fuel-code',
      order: 24,
      title: 'Fuel without signal',
      description: 'Redeem the code that a driver reserved in the app. It opens a fill-up above.',
      renderControls: () => renderSelectedStation(sandbox, renderRedemptionForm),
    },
  );
}

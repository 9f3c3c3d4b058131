import {
  renderBarcode,
  renderButton,
  renderCode,
  renderForm,
  renderTag,
} from '../page/components.js';
import { formatCents } from '../page/format.js';
import { html } from '../page/html.js';
import { renderSelectedStation } from './renderSelectedStation.js';
import { getSelectedStation, getStations } from './stations.js';

function renderPump({ code, number }) {
  return html`
    <div class="card">
      <h3>Pump ${number}</h3>
      ${renderBarcode({ symbology: 'qrcode', text: code, label: `QR code of pump ${number}` })}
      ${renderCode(code)}
    </div>
  `;
}

function renderStation(station) {
  const { id, name, isConnected, pumps } = station;
  return html`
    <div class="summary">
      <div class="figure">
        ${name}
        ${isConnected ? renderTag('Connected', 'success') : renderTag('Disconnected', 'danger')}
        <small>
          S10 ${formatCents(station.dieselS10Cents)} · S500 ${formatCents(station.dieselS500Cents)}
          · cashback ${formatCents(station.cashbackCentsPerLitre)} a litre
        </small>
      </div>
      ${renderButton({
        label: isConnected ? 'Disconnect' : 'Reconnect',
        path: `/stations/${id}/connection`,
        body: { isConnected: !isConnected },
      })}
    </div>
    <div class="cards">${pumps.map(renderPump)}</div>
  `;
}

function renderStationPicker(sandbox) {
  const options = getStations(sandbox)
    .list()
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label, 'pt-BR'));
  if (options.length === 0) return null;
  const value = getSelectedStation(sandbox).id;
  return renderForm({
    path: '/stations/select',
    submitLabel: 'Show',
    isSecondary: true,
    fields: [{ name: 'stationId', label: 'Another station', type: 'select', options, value }],
  });
}

export function addStationSection(sandbox) {
  const apiKeyForm = renderForm({
    path: '/stations/connect',
    submitLabel: 'Connect',
    isSecondary: true,
    fields: [{ name: 'apiKey', label: 'An API key from the console' }],
  });
  sandbox.pageSections.push({
    id: 'station',
    order: 20,
    title: 'Fuel station',
    description:
      'Scan a pump in the app, or type its code. A disconnected station shows as unavailable after 2 minutes.',
    renderState: () => renderSelectedStation(sandbox, renderStation),
    renderControls: () =>
      html`<div class="columns">${renderStationPicker(sandbox)}${apiKeyForm}</div>`,
  });
}

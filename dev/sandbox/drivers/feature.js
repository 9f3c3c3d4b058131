import { renderCode, renderForm, renderTable } from '../page/components.js';
import { html } from '../page/html.js';
import { createDriver, getDrivers } from './drivers.js';

const MAX_RENDERED_DRIVERS = 10;

function renderDrivers(sandbox) {
  return renderTable({
    headings: ['Driver', 'Phone', 'CPF', 'First PIN'],
    emptyText: 'No drivers yet. Create one here, or open an account in the app.',
    rows: getDrivers(sandbox)
      .list()
      .slice(-MAX_RENDERED_DRIVERS)
      .map(({ name, email, phone, cpf, pin }) => [
        html`<strong>${name}</strong><small>${email}</small>`,
        renderCode(phone),
        renderCode(cpf),
        renderCode(pin),
      ]),
  });
}

export default function registerDrivers(sandbox) {
  sandbox.control.post('/drivers', async (request, response) => {
    response.json(await createDriver(sandbox, request.body));
  });

  sandbox.pageSections.push({
    id: 'drivers',
    order: 95,
    title: 'Drivers',
    description: 'The accounts that the sandbox opened. A new one is approved and funded at once.',
    renderState: () => renderDrivers(sandbox),
    renderControls: () =>
      renderForm({
        path: '/drivers',
        submitLabel: 'Create driver',
        fields: [
          { name: 'name', label: 'Full name' },
          { name: 'balanceCents', label: 'Balance in R$', type: 'cents', value: 500_000 },
        ],
      }),
  });
}

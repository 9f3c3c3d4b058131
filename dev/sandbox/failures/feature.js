import { renderForm } from '../page/components.js';

function defineSwitches(switches) {
  switches.define('isGatewayDown', {
    label: 'Gateway',
    options: [
      { value: false, label: 'Up' },
      { value: true, label: 'Down (503)' },
    ],
  });
  switches.define('gatewayDelayMs', {
    label: 'Gateway latency',
    options: [
      { value: 0, label: 'None' },
      { value: 2000, label: '2 seconds' },
      { value: 5000, label: '5 seconds' },
      { value: 30_000, label: '30 seconds' },
    ],
  });
  switches.define('areWebhooksRepeated', {
    label: 'Webhooks',
    options: [
      { value: false, label: 'Delivered once' },
      { value: true, label: 'Delivered twice' },
    ],
  });
}

export default function registerFailures({ control, pageSections, switches }) {
  defineSwitches(switches);
  const getValues = () =>
    Object.fromEntries(switches.list().map((item) => [item.name, item.value]));

  control.get('/switches', (_request, response) => response.json(getValues()));

  control.post('/switches', async (request, response) => {
    await switches.set({ ...request.body });
    response.json(getValues());
  });

  pageSections.push({
    id: 'failures',
    order: 90,
    title: 'Failure switches',
    description: 'Make the banking partner misbehave. A switch stays set until you change it.',
    renderControls: () =>
      renderForm({
        path: '/switches',
        submitLabel: 'Apply',
        fields: switches.list().map((item) => ({ ...item, type: 'select' })),
      }),
  });
}

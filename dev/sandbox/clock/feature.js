import { number, object } from 'yup';

import { renderButton } from '../page/components.js';
import { formatDateTime } from '../page/format.js';
import { html } from '../page/html.js';

const CLOCK_STEPS = [
  { label: '+30 minutes', advanceSeconds: 30 * 60 },
  { label: '+2 hours', advanceSeconds: 2 * 3600 },
  { label: '+1 day', advanceSeconds: 24 * 3600 },
  { label: '+7 days', advanceSeconds: 7 * 24 * 3600 },
];

const advanceSchema = object({ advanceSeconds: number().integer().required() });

export default function registerClock({ control, getCurrentTime, pageSections, server }) {
  control.get('/clock', async (_request, response) => {
    response.json({ currentTime: await getCurrentTime() });
  });

  control.post('/clock', async (request, response) => {
    response.json(await server.post('/dev/clock', advanceSchema.validateSync(request.body)));
  });

  pageSections.push({
    id: 'clock',
    order: 80,
    title: 'Clock',
    description:
      'Moving the clock runs the jobs that fall due. A fuel hold expires after 30 minutes, and cashback is credited after 2 hours.',
    renderState: async () => html`
      <p class="figure">${formatDateTime(await getCurrentTime())} <small>Brasília time</small></p>
      <div class="actions">
        ${CLOCK_STEPS.map(({ label, ...body }) => renderButton({ label, path: '/clock', body }))}
      </div>
    `,
  });
}

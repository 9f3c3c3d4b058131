import { object, string } from 'yup';

import { renderButton, renderTable, renderTag } from '../page/components.js';
import { html } from '../page/html.js';
import { decideIdentityCheck, getIdentityChecks } from './identityChecks.js';

const MAX_RENDERED_CHECKS = 5;
const OUTCOME_TONES = { approved: 'success', pending: 'warning', flagged: 'danger' };

const decisionSchema = object({
  cpf: string().required(),
  flag: string().default('blurry_selfie'),
});

function renderChecks(checks) {
  return renderTable({
    headings: ['Applicant', 'Result', ''],
    emptyText: 'No applications yet. Open an account in the app and it appears here.',
    rows: checks
      .slice(0, MAX_RENDERED_CHECKS)
      .map(({ name, cpf, outcome }) => [
        html`<strong>${name}</strong><small>${cpf}</small>`,
        renderTag(outcome, OUTCOME_TONES[outcome]),
        outcome === 'pending' && [
          renderButton({ label: 'Approve', path: '/identity-checks/approve', body: { cpf } }),
          renderButton({ label: 'Flag', path: '/identity-checks/flag', body: { cpf } }),
        ],
      ]),
  });
}

export default function registerIdentity(sandbox) {
  const { control, gateway, pageSections } = sandbox;
  const checks = getIdentityChecks(sandbox);

  gateway.post('/identity-checks', async (request, response) => {
    const { checkId, name, cpf } = request.body;
    if (!checks.get(checkId)) {
      await checks.set(checkId, { checkId, name, cpf, outcome: 'pending', flags: [] });
    }
    response.sendStatus(204);
  });

  control.get('/identity-checks', (_request, response) => {
    response.json({ items: checks.list().reverse() });
  });

  control.post('/identity-checks/approve', async (request, response) => {
    const { cpf } = decisionSchema.validateSync(request.body);
    response.json(await decideIdentityCheck(sandbox, { cpf, outcome: 'approved' }));
  });

  control.post('/identity-checks/flag', async (request, response) => {
    const { cpf, flag } = decisionSchema.validateSync(request.body);
    response.json(await decideIdentityCheck(sandbox, { cpf, outcome: 'flagged', flags: [flag] }));
  });

  pageSections.push({
    id: 'identity',
    order: 40,
    title: 'Identity checks',
    description:
      'A new account waits here. Approve it, or flag it and leave the decision to the console.',
    renderState: () => renderChecks(checks.list().reverse()),
  });
}

import { test } from '../support/fixtures.js';
import { createStaffMember } from '../support/staff.js';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const PAGES = [
  ['identity', '/identity', '/identity-reviews'],
  ['tickets', '/tickets', '/tickets'],
  ['adjustments', '/adjustments', '/adjustments'],
  ['stations', '/stations', '/stations'],
  ['station', `/stations/${UNKNOWN_ID}`, '/stations/:id'],
  ['qr-sheet', `/stations/${UNKNOWN_ID}/qr-sheet`, '/stations/:id'],
  ['fuel-order', `/fuel-orders/${UNKNOWN_ID}`, '/fuel-orders/:id'],
  ['atms', '/atms', '/atms'],
  ['drivers', '/drivers', '/drivers'],
  ['driver', `/drivers/${UNKNOWN_ID}`, '/drivers/:id'],
  ['reconciliation', '/reconciliation', '/reconciliation/*'],
  ['audit', '/audit', '/audit-entries'],
  ['staff', '/staff', '/members'],
];

for (const [name, path, apiPath] of PAGES) {
  test(`${name} while loading and after an error`, async ({ api, opsConsole }) => {
    const member = await createStaffMember(api);
    await opsConsole.captureRequestStates(name, { path, endpoint: `GET /staff${apiPath}`, member });
  });
}

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('empty pages', async ({ api, opsConsole }) => {
    await opsConsole.open('/unknown', await createStaffMember(api));
    await opsConsole.capture('unknown-page');
    await opsConsole.open(`/drivers/${UNKNOWN_ID}`);
    await opsConsole.capture('unknown-record');
    await opsConsole.open('/audit?action=account_blocked');
    await opsConsole.capture('audit-empty');
    for (const name of [
      'identity',
      'tickets',
      'adjustments',
      'stations',
      'atms',
      'drivers',
      'reconciliation',
    ]) {
      await opsConsole.open(`/${name}`);
      await opsConsole.capture(`${name}-empty`);
    }
  });
});

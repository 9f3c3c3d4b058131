import { DEMO_DRIVER } from '@trecho/dev/seed/data/logins.js';
import { runSeed } from '@trecho/dev/seed/runner/runSeed.js';

import { captureDesktopPage, DESKTOP_VIEWPORT } from '../support/capture.js';
import { test } from '../support/fixtures.js';
import { openSignInPin } from '../support/signIn.js';

test.use({ hasOwnServer: true });
test.skip(({ isStress }) => isStress, 'The demo data has no stress variant');

test('demo data and sandbox page', async ({ api, app, page }) => {
  test.slow();
  await runSeed(api);
  await openSignInPin({ app, api }, DEMO_DRIVER.phone);
  await app.enterPin(DEMO_DRIVER.pin);
  await app.expectText('Últimas movimentações');
  await app.capture('home');
  await app.selectTab('Postos');
  await app.expectText('Sai por');
  await app.capture('stations');

  const { items: scannables } = await api.control.get('/scannables');
  await app.pressButton('Ler QR da bomba');
  await app.scanCode(scannables.filter(({ kind }) => kind === 'pump')[3].value);
  await app.expectText('Bomba 4');
  await app.enterAmount(280_000);
  await app.pressButton('Liberar bomba');
  const authorisation = page.waitForResponse('**/fuel/authorise');
  await app.enterPin(DEMO_DRIVER.pin);
  const order = await (await authorisation).json();
  await app.expectText('Tempo para começar');
  await app.capture('order');

  const sandboxPage = await page.context().newPage();
  await sandboxPage.setViewportSize(DESKTOP_VIEWPORT);
  await sandboxPage.goto(api.sandboxUrl);
  await sandboxPage.getByRole('link', { name: 'app preview' }).waitFor();
  await captureDesktopPage(sandboxPage, 'sandbox');
  await sandboxPage.close();

  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380 });
  await app.expectText('Pendente. Cai na conta');
  await app.capture('receipt');
});

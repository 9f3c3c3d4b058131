import { expect, test } from '../support/fixtures.js';

test.use({ viewport: { width: 1280, height: 800 } });

test('a desktop window draws Welcome as a 430-pixel phone does', async ({ app, page }) => {
  await app.open();
  await app.expectText('Abrir conta');
  const desktopImage = await page.locator('#root').screenshot();

  await page.setViewportSize({ width: 430, height: 800 });
  await app.restart();
  await app.expectText('Abrir conta');

  expect(desktopImage.equals(await page.locator('#root').screenshot())).toBe(true);
});

test('the computer keyboard types an amount and a PIN', async ({ api, app, driver, page }) => {
  const station = await api.control.createStation();
  await app.open(driver);
  await app.pressButton('Abastecer');
  await app.pressButton('Ler QR da bomba');
  await app.scanCode(station.pumpCodes[0]);
  await app.expectText('Liberar bomba');

  await page.keyboard.type('800009');
  await page.keyboard.press('Backspace');
  await app.pressButton('Liberar bomba');
  await app.expectText('Digite sua senha');
  await page.keyboard.type(driver.pin);

  await app.expectText('Diga ao frentista');
  expect((await driver.client.get('/account')).heldCents).toBe(80_000);
});

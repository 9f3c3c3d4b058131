import { createConsole } from '../support/createConsole.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';
import { enterVerificationCode, takePhoto } from '../support/signIn.js';
import { createAnalyst } from '../support/staff.js';

// The console gets a second tab, so that the app stays open beside it.
const test = baseTest.extend({
  opsConsole: async ({ api, consoleBuild: _consoleBuild, context }, provide) =>
    provide(createConsole({ page: await context.newPage(), apiUrl: api.apiUrl })),
});

async function verifyContact({ api, app }, label, contact) {
  await app.fillField(label, contact);
  await app.pressButton('Receber código');
  await enterVerificationCode({ api, app }, contact);
}

async function submitApplication({ api, app }, name) {
  await app.open();
  await app.pressButton('Abrir conta');
  await verifyContact({ api, app }, 'Celular com DDD', '66990000777');
  await app.fillField('Nome completo', name);
  await app.fillField('CPF', '52998224725');
  await app.fillField('Data de nascimento', '14031984');
  await app.pressButton('Continuar');
  await verifyContact({ api, app }, 'E-mail', 'jonas.luz@example.com');
  await app.fillField('CEP', '78705000');
  await app.expectText('Complete abaixo');
  await app.fillField('Rua', 'Rua das Seriemas');
  await app.fillField('Número', '418');
  await app.fillField('Cidade', 'Rondonópolis');
  await app.pressButton('Continuar');
  await takePhoto(app, 'Tirar selfie');
  await takePhoto(app, 'Fotografar documento');
  await app.pressButton('Continuar');
  await app.enterPin('481629');
  await app.expectText('Repita a senha');
  await app.enterPin('481629');
  await app.getText('Li e aceito').click();
  await app.pressButton('Abrir minha conta');
  await app.pressButton('Ir para o início');
}

test('approving an application unlocks Home', async ({ api, app, opsConsole }) => {
  await submitApplication({ api, app }, 'Jonas Ferreira Luz');
  await expect(app.getButton('Pix')).toBeDisabled();

  await opsConsole.open('/', await createAnalyst(api));
  await opsConsole.openLink(/Jonas Ferreira Luz/);
  await opsConsole.pressButton('Aprovar conta');

  await opsConsole.expectText('Você aprovou a conta de Jonas Ferreira Luz.');
  await expect(app.getButton('Pix')).toBeEnabled();
});

test('a new rate applies to the next fill-up, not the open one', async ({
  api,
  app,
  driver,
  opsConsole,
}) => {
  const settlement = { litresMilli: 100_000, finalCents: 61_900 };
  const station = await api.control.createStation({ cashbackCentsPerLitre: 10 });
  const openOrder = await authoriseFuel(driver, station, 80_000);

  await opsConsole.open(`/stations/${station.id}/prices`, await createAnalyst(api));
  await opsConsole.pressButton('Alterar cashback');
  await opsConsole.selectOption('Cashback por litro', '6');
  await opsConsole.pressButton('Salvar cashback');
  await opsConsole.expectText('Cashback salvo.');
  await api.control.settleFuelOrder(openOrder.id, settlement);
  const nextOrder = await authoriseFuel(driver, station, 80_000);
  await api.control.settleFuelOrder(nextOrder.id, settlement);

  expect((await driver.client.get(`/fuel/${openOrder.id}`)).cashbackCents).toBe(1000);
  expect((await driver.client.get(`/fuel/${nextOrder.id}`)).cashbackCents).toBe(600);
  await app.open(driver);
  await app.selectTab('Cashback');
  await app.expectText('R$ 16,00');
});

import { test } from '../support/fixtures.js';

test('truck', async ({ app, driver }) => {
  await app.open(driver);
  await app.selectTab('Perfil');
  await app.pressButton(/Meu caminhão/);
  await app.expectText('Diesel de costume');
  await app.capture('empty');

  await app.fillField('Placa (opcional)', 'RTD4');
  await app.pressButton('Salvar');
  await app.expectText('Confira a placa');
  await app.capture('invalid');
  await app.pressButton('Voltar');
  await app.capture('discard-confirmation');
  await app.pressButton('Continuar aqui');

  await app.fillField('Tamanho do tanque', '600');
  await app.fillField('Placa (opcional)', 'RTD4E19');
  await app.pressButton('Salvar');
  await app.expectText('Caminhão salvo');
  await app.restart();
  await app.selectTab('Perfil');
  await app.pressButton(/Meu caminhão/);
  await app.expectText('Remover caminhão');
  await app.capture('saved');
  await app.setOnline(false);
  await app.capture('offline');
});

/** Enters the code that the sandbox received for `contact`. */
export async function enterVerificationCode({ app, api }, contact) {
  await app.fillField('Código de 6 números', await api.control.readVerificationCode(contact));
}

/** Launches the app signed out, and goes through the contact and its code to the PIN. */
export async function openSignInPin({ app, api }, contact) {
  await app.open();
  await app.pressButton('Entrar');
  await app.fillField('Celular ou e-mail', contact);
  await app.pressButton('Receber código');
  await enterVerificationCode({ app, api }, contact);
  await app.expectText('Digite sua senha de 6 números');
}

export async function takePhoto(app, buttonName) {
  await app.pressButton(buttonName);
  await app.pressButton('Tirar foto');
  await app.pressButton('Usar esta foto');
}

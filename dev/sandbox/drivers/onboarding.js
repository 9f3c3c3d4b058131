import { openAsBlob } from 'node:fs';

import { createBearerClient } from '../../clients/httpClient.js';
import { verifyContact } from '../../clients/verifyContact.js';
import { readVerificationCode } from '../messages/inbox.js';

const PHOTO_DIRECTORY = new URL('../../fakes/photos/', import.meta.url);
const THUMBNAIL_DIRECTORY = new URL('thumbnails/', import.meta.url);

async function buildApplicationForm(driver, termsVersion) {
  const { name, cpf, birthDate, email, pin, address, kycStatus } = driver;
  const form = new FormData();
  const application = { name, cpf, birthDate, email, pin, address, termsVersion };
  form.append('application', JSON.stringify(application));

  // A debug build re-encodes photos slowly, so only those that staff will review are full size.
  const directory = kycStatus === 'approved' ? THUMBNAIL_DIRECTORY : PHOTO_DIRECTORY;
  for (const fieldName of ['selfie', 'document']) {
    const fileName = `${fieldName}.png`;
    const photo = await openAsBlob(new URL(fileName, directory), { type: 'image/png' });
    form.append(fieldName, photo, fileName);
  }
  return form;
}

/** Opens an account for `driver` as the app does, and returns its session token. */
export async function submitApplication(sandbox, driver) {
  const { apiUrl, server } = sandbox;
  const readCode = (contact) => readVerificationCode(sandbox, contact);
  const signIn = await verifyContact(server, '/auth', driver.phone, readCode);
  const client = createBearerClient(apiUrl, signIn.token);
  await verifyContact(client, '/contacts', driver.email, readCode);
  const terms = await server.get('/terms');
  const form = await buildApplicationForm(driver, terms.version);
  const { token } = await client.post('/onboarding', form);
  return token;
}

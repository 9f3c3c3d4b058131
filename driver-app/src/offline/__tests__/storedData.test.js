import { waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../../test-support/createTestDevice';
import { buildAccount } from '../../../test-support/fixtures';
import { readStoredText } from '../../../test-support/readStoredText';
import { createAppServices } from '../../createAppServices';
import { setOfflineQueryData } from '../queryCache';

async function launchServices(device) {
  const services = createAppServices(device);
  await services.session.restore();
  return services;
}

/** Returns the services of a phone that has stored an account and one query. */
async function storeAccountData() {
  const services = await launchServices(createTestDevice({ apiUrl: 'https://api.trecho.test' }));
  await services.session.signIn('token');
  await services.stores.account.getState().setAccount(buildAccount({ availableCents: 12_345 }));
  await setOfflineQueryData(services.queryClient, ['receipt'], 'stored receipt');
  await waitFor(() => expect(readStoredText(services.device)).toContain('stored receipt'));
  return services;
}

async function readDataAtLaunch(device) {
  const { stores, queryClient } = await launchServices(device);
  return {
    availableCents: stores.account.getState().account?.availableCents,
    receipt: queryClient.getQueryData(['receipt']),
  };
}

function replaceStoredText({ storage: { values } }, pattern, replacement) {
  values.forEach((text, key) => values.set(key, text.replace(pattern, replacement)));
}

test('restores the account and the offline queries at launch', async () => {
  const { device } = await storeAccountData();

  expect(await readDataAtLaunch(device)).toEqual({
    availableCents: 12_345,
    receipt: 'stored receipt',
  });
});

test('discards data that another version stored', async () => {
  const { device } = await storeAccountData();

  replaceStoredText(device, /"(version|buster)":"?\d+"?/, '"$1":0');

  expect(await readDataAtLaunch(device)).toEqual({});
});

test('ignores data that another sign-in stored', async () => {
  const { device, stores } = await storeAccountData();

  replaceStoredText(device, stores.session.getState().ownerId, 'another-owner');

  expect(await readDataAtLaunch(device)).toEqual({});
});

test('keeps the rest of the data when one value is corrupt', async () => {
  const { device } = await storeAccountData();

  await device.storage.setItem('account', '{"ownerId":');

  expect(await readDataAtLaunch(device)).toEqual({ receipt: 'stored receipt' });
});

test('deletes the account and the queries when the session is cleared', async () => {
  const { device, session } = await storeAccountData();

  await session.clear();

  expect(readStoredText(device)).not.toMatch(/availableCents|stored receipt/);
});

test('discards what was cached between a sign-out and the next sign-in', async () => {
  const { queryClient, session, stores } = await storeAccountData();
  await session.clear();
  queryClient.setQueryData(['truck'], { plate: 'RTD4E19' });
  await stores.fuelCode.setState({ reservation: { fuelCode: '482915730266' } });

  await session.signIn('other-token');

  expect(queryClient.getQueryData(['truck'])).toBeUndefined();
  expect(stores.fuelCode.getState().reservation).toBeNull();
});

test('deletes a token that outlived an uninstall', async () => {
  const { device } = await storeAccountData();
  device.storage.values.clear();

  const { stores } = await launchServices(device);

  expect(stores.session.getState().token).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { enterPin } from '../../test-support/enterPin';
import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const api = setUpApi();

const findFreezeSwitch = (checked) =>
  screen.findByRole('switch', { name: 'Bloqueio temporário', checked, disabled: false });

test('acceptance check 9: a frozen card declines a purchase until it is unfrozen', async () => {
  const driver = await api.control.createDriver({ balanceCents: 10_000 });
  const [card] = (await api.createClient(driver.token).get('/cards')).items;
  const makePurchase = () =>
    api.control.post('/card-purchases', { cardId: card.id, amountCents: 3000 });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });
  await pressButton(user, 'Cartão');

  await user.press(await findFreezeSwitch(false));
  const checkedSwitch = await findFreezeSwitch(true);
  expect(await makePurchase()).toMatchObject({ approved: false, reason: 'card_frozen' });

  await user.press(checkedSwitch);
  await enterPin(user, driver.pin);
  await findFreezeSwitch(false);
  expect(await makePurchase()).toMatchObject({ approved: true });
});

import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { renderComponent, renderScreen } from '../../../../test-support/renderScreen';
import AppLockToggle from '../AppLockToggle';

const LOCK_TITLE = 'Confirme que é você';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function launchApp(preset, options) {
  const app = await renderScreen('Home', {
    preset: { hasScreenLock: true, ...preset },
    ...options,
  });
  await app.restart();
  return app;
}

async function returnFromBackground(elapsedSeconds) {
  const { controls } = (await launchApp({ passesScreenLock: true })).device;
  await screen.findByText('Saldo disponível');
  controls.state.passesScreenLock = false;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000_000_000);
  await act(() => controls.setForeground(false));
  clock.mockReturnValue(1_000_000_000 + elapsedSeconds * 1000);
  await act(() => controls.setForeground(true));
}

test('hides the account at launch until the screen lock is passed', async () => {
  await launchApp({ passesScreenLock: false });

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Saldo disponível')).not.toBeOnTheScreen();
});

test('unlocks while offline', async () => {
  const { user, device } = await launchApp({ passesScreenLock: false }, { isOnline: false });
  await screen.findByText(LOCK_TITLE);
  device.controls.state.passesScreenLock = true;

  await pressButton(user, 'Desbloquear');

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});

test('opens at once on a phone with no screen lock', async () => {
  await launchApp({ hasScreenLock: false, passesScreenLock: false });

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});

test('stays open after 299 seconds in the background', async () => {
  await returnFromBackground(299);

  expect(screen.getByText('Saldo disponível')).toBeOnTheScreen();
});

test('locks after 300 seconds in the background', async () => {
  await returnFromBackground(300);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('locks when the clock was set back in the background', async () => {
  await returnFromBackground(-60);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('opens at once after the lock is turned off', async () => {
  const { user, device, restart } = await renderComponent(<AppLockToggle />, {
    preset: { hasScreenLock: true },
  });
  await user.press(screen.getByRole('switch'));
  await screen.findByRole('switch', { checked: false });
  device.controls.state.passesScreenLock = false;

  await restart();

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});

test('needs the screen lock to be turned off', async () => {
  const { user } = await renderComponent(<AppLockToggle />, {
    preset: { hasScreenLock: true, passesScreenLock: false },
  });

  await user.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).toBeChecked();
});

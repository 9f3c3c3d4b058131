import { screen } from '@testing-library/react-native';

/** Waits until the button `name` is on screen and enabled, then presses it. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

import { screen } from '@testing-library/react-native';

/** Presses each digit of `pin` on the number pad that is on screen. */
export async function enterPin(user, pin) {
  for (const digit of pin) {
    // An amount screen has a number pad of its own, under the PIN sheet's.
    const keys = await screen.findAllByRole('button', { name: digit, disabled: false });
    await user.press(keys.at(-1));
  }
}

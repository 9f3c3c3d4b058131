import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses each button in `names` with no render in between, as happens on a busy phone. */
export async function pressBeforeRender(names) {
  const buttons = [...names].map((name) => screen.getByRole('button', { name }));
  await act(async () => {
    for (const button of buttons) await fireEvent.press(button);
  });
}

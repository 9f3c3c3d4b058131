import { act, screen } from '@testing-library/react-native';

/**
 * Presses each button in `names` with no render in between, as happens on a busy phone.
 * `fireEvent` is asynchronous, so React could render between two of its calls.
 */
export async function pressBeforeRender(names) {
  const buttons = [...names].map((name) => screen.getByRole('button', { name }));
  await act(() => buttons.forEach((button) => button.props.onClick({})));
}

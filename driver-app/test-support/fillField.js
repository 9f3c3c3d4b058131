import { screen } from '@testing-library/react-native';

/** Waits for the field `label`, replaces its text and leaves it. */
export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

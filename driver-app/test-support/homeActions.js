import { screen } from '@testing-library/react-native';

export const HOME_ACTION_LABELS = ['Abastecer', 'Pix', 'Pagar', 'Cartão', 'Sacar'];

export function getEnabledHomeActions() {
  return HOME_ACTION_LABELS.filter((name) =>
    screen.queryByRole('button', { name, disabled: false }),
  );
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { renderComponent } from '../../../test-support/renderScreen';
import AppText from '../AppText';

test('hides a toast at the next touch', async () => {
  await renderComponent(<AppText>Perfil</AppText>);
  await act(() => Toast.show({ text1: 'Senha alterada.' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Senha alterada.');

  await fireEvent(screen.getByText('Perfil'), 'startShouldSetResponderCapture');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

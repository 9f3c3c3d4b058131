import Toast from 'react-native-toast-message';

import { useDevice } from './useDevice';

/** Returns `copyText(text, notice)`, which writes to the clipboard and shows `notice` in a toast. */
export function useCopyText() {
  const { clipboard, haptics } = useDevice();

  return async function copyText(text, notice) {
    await clipboard.setText(text);
    haptics.playTap();
    Toast.show({ type: 'success', text1: notice });
  };
}

import Toast from 'react-native-toast-message';

import { useDevice } from '../../hooks/useDevice';

/** Returns a function that shows a station or an ATM in the phone's maps app. */
export function useOpenMap() {
  const { links } = useDevice();

  return async function openMap({ lat, lng, name }) {
    try {
      await links.openMap({ lat, lng, label: name });
    } catch {
      Toast.show({ type: 'error', text1: 'Não achamos um app de mapas neste celular.' });
    }
  };
}

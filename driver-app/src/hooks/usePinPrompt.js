import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from './useServices';

/**
 * The state behind `usePayment` and `usePinAction`. When `sendRequest(pin)` rejects, a PIN error stays
 * in the sheet, and any other closes the sheet and becomes `error`.
 */
export function usePinPrompt({ description, restriction, sendRequest }) {
  const { device, sync } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const [error, setError] = useState(null);

  function requestPin() {
    Keyboard.dismiss();
    setError(null);
    setIsVisible(true);
  }

  async function submitPin(pin) {
    try {
      await sendRequest(pin);
    } catch (submitError) {
      if (submitError.isPinError) {
        throw submitError;
      }
      device.haptics.playError();
      setError(submitError);
    } finally {
      // A refusal can also mean that the data is out of date: a lower balance, a locked PIN.
      sync.refreshData();
    }
    setIsVisible(false);
  }

  return {
    requestPin,
    error,
    clearError: () => setError(null),
    restriction,
    isDisabled: restriction !== null,
    pinSheetProps: {
      isVisible,
      description,
      onSubmit: submitPin,
      onClose: () => setIsVisible(false),
    },
  };
}

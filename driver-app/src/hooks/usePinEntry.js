import { useRef, useState } from 'react';

import { useDevice } from './useDevice';

const PIN_LENGTH = 6;

/** Collects a PIN from a `NumberPad` and calls `submitPin(pin)`. A rejection becomes `error`. */
export function usePinEntry(submitPin, { initialError = null, length = PIN_LENGTH } = {}) {
  const { haptics } = useDevice();
  const [pin, setPin] = useState('');
  const [error, setError] = useState(initialError);
  // A busy phone delivers several presses before the next render, when `pin` is out of date.
  const latestPin = useRef('');
  const isSubmitting = pin.length === length;

  function replacePin(newPin) {
    latestPin.current = newPin;
    setPin(newPin);
  }

  async function editPin(newPin) {
    if (latestPin.current.length === length) {
      return;
    }
    replacePin(newPin);
    if (newPin.length !== length) {
      return;
    }
    setError(null);
    try {
      await submitPin(newPin);
    } catch (submitError) {
      haptics.playError();
      setError(submitError);
    }
    replacePin('');
  }

  return {
    error,
    isSubmitting,
    codeInputProps: {
      label: 'Senha',
      value: pin,
      length,
      isSecret: true,
      hasError: error && pin === '',
    },
    numberPadProps: {
      isDisabled: isSubmitting,
      onDigitPress: (digit) => editPin(latestPin.current + digit),
      onDeletePress: () => editPin(latestPin.current.slice(0, -1)),
    },
  };
}

import { useState } from 'react';

import { useDevice } from './useDevice';

const PIN_LENGTH = 6;

/** Collects a PIN from a `NumberPad` and calls `submitPin(pin)`. A rejection becomes `error`. */
export function usePinEntry(submitPin, { initialError = null } = {}) {
  const { haptics } = useDevice();
  const [pin, setPin] = useState('');
  const [error, setError] = useState(initialError);
  const isSubmitting = pin.length === PIN_LENGTH;

  async function appendDigit(digit) {
    const newPin = pin + digit;
    setPin(newPin);
    if (newPin.length !== PIN_LENGTH) {
      return;
    }
    setError(null);
    try {
      await submitPin(newPin);
    } catch (submitError) {
      haptics.playError();
      setError(submitError);
    }
    setPin('');
  }

  return {
    error,
    isSubmitting,
    codeInputProps: { label: 'Senha', value: pin, isSecret: true, hasError: error && pin === '' },
    numberPadProps: {
      isDisabled: isSubmitting,
      onDigitPress: appendDigit,
      onDeletePress: () => setPin(pin.slice(0, -1)),
    },
  };
}

import { useState } from 'react';

import AppText from '../../components/AppText';
import CodeInput from '../../components/CodeInput';
import NumberPad from '../../components/NumberPad';
import PageHeading from '../../components/PageHeading';
import Spacer from '../../components/Spacer';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePinEntry } from '../../hooks/usePinEntry';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import PinFeedback from '../payment/PinFeedback';
import { findPinWeakness } from './pinRules';

const CONFIRMATION_TITLE = 'Repita a senha';
const DESCRIPTION = 'São 6 números. Evite sequências e sua data de nascimento.';
const CONFIRMATION_DESCRIPTION =
  'Ela confirma seus pagamentos. Não conte a ninguém, nem ao Trecho.';

function createPinError(title) {
  return Object.assign(new Error('the new PIN was refused'), { title });
}

/** Takes a new PIN twice and calls `onSubmit(pin)`. A rejection shows, and the entry starts over. */
export default function NewPinForm({
  title = 'Crie sua senha',
  description = DESCRIPTION,
  confirmationDescription = CONFIRMATION_DESCRIPTION,
  length,
  birthDate,
  initialError,
  onSubmit,
}) {
  const [firstPin, setFirstPin] = useState(null);
  const isConfirming = firstPin !== null;
  const advice = isConfirming ? confirmationDescription : description;
  const { isShort, isLargeText } = useLayoutMetrics();
  const isPadFirst = isShort && isLargeText;
  useAnnouncement(isConfirming ? CONFIRMATION_TITLE : null);

  function acceptFirstPin(pin) {
    const weakness = findPinWeakness(pin, birthDate);
    if (weakness) {
      throw createPinError(weakness);
    }
    setFirstPin(pin);
  }

  async function confirmPin(pin) {
    try {
      if (pin !== firstPin) {
        throw createPinError('As senhas não são iguais. Comece de novo.');
      }
      await onSubmit(pin);
    } finally {
      setFirstPin(null);
    }
  }

  const pinEntry = usePinEntry(isConfirming ? confirmPin : acceptFirstPin, {
    initialError: initialError && createPinError(initialError),
    length,
  });

  return (
    <>
      <PageHeading
        title={isConfirming ? CONFIRMATION_TITLE : title}
        description={isPadFirst ? undefined : advice}
      />
      <CodeInput {...pinEntry.codeInputProps} />
      <PinFeedback pinEntry={pinEntry} />
      <Spacer />
      <NumberPad {...pinEntry.numberPadProps} />
      {isPadFirst && <AppText color="textSecondary">{advice}</AppText>}
    </>
  );
}

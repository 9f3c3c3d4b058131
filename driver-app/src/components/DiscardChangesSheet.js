import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmationSheet from './ConfirmationSheet';

/** While `hasChanges`, asks before the screen is left. Clear it before leaving after a save. */
export default function DiscardChangesSheet({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  // From under another screen the sheet cannot show, and the guard would block a payment's result.
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title="Sair sem salvar?"
      message="O que você mudou nesta tela será perdido."
      confirmLabel="Sair sem salvar"
      cancelLabel="Continuar aqui"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

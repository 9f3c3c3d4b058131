import { useEffect, useEffectEvent, useState } from 'react';
import Toast from 'react-native-toast-message';

/**
 * `finishEditing(title, message)` shows a notice and sets `isFinished`. `leaveScreen` runs after
 * that render, when the form's DiscardChangesSheet no longer blocks the navigation.
 */
export function useFormExit(leaveScreen) {
  const [isFinished, setIsFinished] = useState(false);
  const handleFinish = useEffectEvent(leaveScreen);

  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  function finishEditing(title, message) {
    Toast.show({ type: 'success', text1: title, text2: message });
    setIsFinished(true);
  }

  return { isFinished, finishEditing };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDevice } from './useDevice';

/**
 * The camera reports a code on every frame. The returned handler calls `onScan(text)` only when
 * `text` changes, or when the screen has been focused again.
 */
export function useDistinctScans(onScan) {
  const { haptics } = useDevice();
  const lastText = useRef(null);

  useFocusEffect(
    useCallback(() => {
      lastText.current = null;
    }, []),
  );

  return function handleScan(text) {
    if (text === lastText.current) return;
    lastText.current = text;
    haptics.playTap();
    onScan(text);
  };
}

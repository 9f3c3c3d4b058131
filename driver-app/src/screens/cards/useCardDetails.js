import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { revealCardDetails } from '../../api/cards';
import { useDevice } from '../../hooks/useDevice';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePinAction } from '../../hooks/usePinAction';

export const DETAILS_TIMEOUT_MS = 60_000;

/**
 * `reveal` is a `usePinAction` that sets `details`. They exist only in this state, never in a cache,
 * and are dropped after `DETAILS_TIMEOUT_MS` or when the screen loses focus. They outlast a switch
 * to another app, where the driver types them.
 */
export function useCardDetails(cardId) {
  const device = useDevice();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const [details, setDetails] = useState(null);
  const reveal = usePinAction({
    description: 'Para ver os dados do cartão',
    request: (api, { pin }) => revealCardDetails(api, { cardId, pin }),
    onSuccess: (response) => setDetails({ ...response, revealedAt: Date.now() }),
  });

  if (details && !isFocused) {
    setDetails(null);
  }

  // Timers stop in the background, so each return to the foreground reads the clock.
  useEffect(() => {
    if (!details || !isForeground) return undefined;
    // The absolute value keeps a clock that was set back from extending the timeout.
    const elapsedMs = Math.abs(Date.now() - details.revealedAt);
    const timer = setTimeout(() => setDetails(null), Math.max(0, DETAILS_TIMEOUT_MS - elapsedMs));
    return () => clearTimeout(timer);
  }, [details, isForeground]);

  // Blocking is asynchronous, so it starts with the PIN sheet, before the details are drawn.
  const isCaptureBlocked = reveal.pinSheetProps.isVisible || details !== null;
  useEffect(
    () => (isCaptureBlocked ? device.display.preventCapture() : undefined),
    [device, isCaptureBlocked],
  );

  return { details, reveal, hideDetails: () => setDetails(null) };
}

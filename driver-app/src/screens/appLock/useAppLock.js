import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { selectIsSignedIn } from '../../stores/sessionStore';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

function isAppLockActive({ session, preferences }) {
  return selectIsSignedIn(session.getState()) && preferences.getState().isAppLockEnabled;
}

function hasTimedOut(backgroundedAt) {
  const elapsedMs = Date.now() - backgroundedAt;
  // A negative `elapsedMs` means that the phone's clock was set back.
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}

async function requestUnlock(screenLock, onStatusChange) {
  if (await screenLock.isEnrolled()) {
    Keyboard.dismiss();
    onStatusChange('locked');
    if (!(await screenLock.authenticate('Desbloqueie o Trecho'))) {
      return;
    }
  }
  onStatusChange('unlocked');
}

/**
 * Asks for the phone's screen lock at launch and after `BACKGROUND_TIMEOUT_MS` in the background.
 * `status` is `unlocked`, `locked`, or `checking` until the phone says whether it has a screen lock.
 */
export function useAppLock() {
  const { device, stores } = useServices();
  const [status, setStatus] = useState(() => (isAppLockActive(stores) ? 'checking' : 'unlocked'));

  useEffect(() => {
    if (status === 'checking') {
      requestUnlock(device.screenLock, setStatus);
    }
  }, [device, status]);

  useEffect(() => {
    let backgroundedAt = null;
    return device.appState.subscribe((isForeground) => {
      const isLockDue = isForeground && backgroundedAt !== null && hasTimedOut(backgroundedAt);
      backgroundedAt = isForeground ? null : Date.now();
      if (isLockDue && isAppLockActive(stores)) {
        setStatus('checking');
      }
    });
  }, [device, stores]);

  return { status, requestUnlock: () => requestUnlock(device.screenLock, setStatus) };
}

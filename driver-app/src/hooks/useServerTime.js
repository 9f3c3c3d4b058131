import { useEffect, useState } from 'react';

import { selectServerTime } from '../stores/accountStore';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Returns the server's current time in milliseconds, and re-renders every `intervalMs`. */
export function useServerTime(intervalMs = 60_000) {
  const { stores } = useServices();
  const isForeground = useIsForeground();
  const [serverTime, setServerTime] = useState(() => selectServerTime(stores.account.getState()));

  useEffect(() => {
    const updateTime = () => setServerTime(selectServerTime(stores.account.getState()));
    const timer = isForeground ? setInterval(updateTime, intervalMs) : undefined;
    const unsubscribeFromAccount = stores.account.subscribe(updateTime);
    // Covers the return to the foreground.
    const unsubscribeFromConnection = stores.connection.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromAccount();
      unsubscribeFromConnection();
    };
  }, [intervalMs, isForeground, stores]);

  return serverTime;
}

import { readEvents } from '../api/events';
import { calculateBackoffMs } from './backoff';

// The server sends keep-alive comments, so this much silence means a half-open connection.
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Keeps the event stream open until the returned function is called. `onChange` runs on every
 * `changed` event and on every connection, since events are not replayed.
 */
export function startEventStream({ baseUrl, token, onChange, onDisconnect }) {
  let isStopped = false;
  let retryCount = 0;
  let abortController;
  let timer;

  function replaceTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function restartIdleTimeout() {
    replaceTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  function handleActivity() {
    retryCount = 0;
    restartIdleTimeout();
  }

  function handleEvent({ event }) {
    if (event === 'changed') {
      onChange();
    }
  }

  function handleClose() {
    clearTimeout(timer);
    if (!isStopped) {
      onDisconnect();
      replaceTimer(openStream, calculateBackoffMs(retryCount));
      retryCount += 1;
    }
  }

  function openStream() {
    abortController = new AbortController();
    restartIdleTimeout();
    readEvents({
      baseUrl,
      token,
      signal: abortController.signal,
      onOpen: onChange,
      onActivity: handleActivity,
      onEvent: handleEvent,
    }).then(handleClose, handleClose);
  }

  openStream();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    abortController.abort();
  };
}

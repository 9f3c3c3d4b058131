import { createParser } from 'eventsource-parser';

import { formatAuthorization } from './client';

/**
 * Reads the server-sent events of `GET /events` until the stream ends, fails or `signal` aborts it.
 * It uses `fetch` because axios cannot stream a response on React Native.
 * `onActivity` runs for every chunk, keep-alive comments included.
 */
export async function readEvents({ baseUrl, token, signal, onOpen, onActivity, onEvent }) {
  const response = await fetch(`${baseUrl}/events`, {
    headers: { Accept: 'text/event-stream', Authorization: formatAuthorization(token) },
    signal,
  });
  if (!response.ok) {
    throw new Error(`GET /events answered with status ${response.status}`);
  }
  onOpen();

  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onActivity();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

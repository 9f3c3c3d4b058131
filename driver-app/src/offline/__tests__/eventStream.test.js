import { startEventStream } from '../eventStream';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Starts a stream on a stub `fetch`. `connections` has the controller of each response body. */
async function openStream() {
  const connections = [];
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const body = new ReadableStream({
      start(controller) {
        connections.push(controller);
        signal.addEventListener('abort', () => controller.error(signal.reason));
      },
    });
    return { ok: true, body };
  });
  const onChange = jest.fn();
  const stop = startEventStream({
    baseUrl: 'https://api.trecho.test',
    token: 'token',
    onChange,
    onDisconnect() {},
  });
  await jest.advanceTimersByTimeAsync(0);
  onChange.mockClear();

  function sendText(text) {
    connections.at(-1).enqueue(Buffer.from(text));
    return jest.advanceTimersByTimeAsync(0);
  }
  return { connections, onChange, sendText, stop };
}

test('reports an event that arrives in two chunks once', async () => {
  const { onChange, sendText } = await openStream();

  await sendText('event: chan');
  await sendText('ged\ndata: {}\n\n');

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('reports no change for a keep-alive comment', async () => {
  const { onChange, sendText } = await openStream();

  await sendText(':\n\n');

  expect(onChange).not.toHaveBeenCalled();
});

test('reconnects within a second and reports a change, since events are not replayed', async () => {
  const { connections, onChange } = await openStream();

  connections[0].close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(connections).toHaveLength(2);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('replaces a connection that is silent for 60 seconds', async () => {
  const { connections } = await openStream();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(connections).toHaveLength(2);
});

test('retries 5 to 7 times in the first minute of an outage', async () => {
  const { connections } = await openStream();
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('fetch failed'));

  connections[0].close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([5, 6, 7]).toContain(fetch.mock.calls.length);
});

test('does not reconnect after it is stopped', async () => {
  const { connections, stop } = await openStream();

  stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(connections).toHaveLength(1);
});

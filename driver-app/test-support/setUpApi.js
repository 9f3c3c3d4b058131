/** Tuesday 10 March 2026, 09:00 in Brasília. */
const START_TIME = '2026-03-10T12:00:00Z';

/**
 * Gives the calling test file a real server and sandbox of its own, so its tests may move the clock.
 * The returned object gets the members of `startApi()` in `dev/` before the first test.
 */
export function setUpApi() {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await globalThis.startApi());
    await api.control.setClock(START_TIME);
  });
  afterAll(() => api.stop?.());
  return api;
}

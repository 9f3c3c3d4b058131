/**
 * Gives the calling test file a real server and sandbox of its own, so its tests may move the clock.
 * The returned object gets the members of `startApi()` in `dev/` before the first test.
 */
export function setUpApi(options) {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await globalThis.startApi(options));
  });
  afterAll(() => api.stop?.());
  return api;
}

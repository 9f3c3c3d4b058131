import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';

const PHOTO_DIRECTORY = path.join(__dirname, '../../dev/fakes/photos');

const photoFiles = {
  getUri: (fileName) => `file://${path.join(PHOTO_DIRECTORY, fileName)}`,
  readBlob: async (fileName) =>
    new Blob([await readFile(path.join(PHOTO_DIRECTORY, fileName))], { type: 'image/png' }),
};

/** Returns a fake device. The app's requests go to `fetchFromApi`, or fail while it is offline. */
export function createTestDevice({ apiUrl, preset, fetchFromApi }) {
  const device = createFakeDevice({ apiUrl, photoFiles, preset });

  globalThis.fetch = async (input, init) => {
    if (!String(input.url ?? input).startsWith(`${apiUrl}/`)) {
      return globalThis.nodeGlobals.fetch(input, init);
    }
    if (!device.controls.state.isConnected) {
      throw new TypeError('fetch failed: the device is offline');
    }
    return fetchFromApi(input, init);
  };
  return device;
}

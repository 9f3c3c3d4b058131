/** Returns everything that the app has written to the storage and the secure store of `device`. */
export function readStoredText({ storage, secureStorage }) {
  return [...storage.values.values(), ...secureStorage.values.values()].join('\n');
}

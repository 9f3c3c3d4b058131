/**
 * The version of the cached API responses. Increment it when a release can no longer render what
 * an earlier one stored; the stored copy is then discarded.
 */
export const CACHE_VERSION = 1;

/**
 * Wraps a string `storage` so that it holds JSON values that belong to the signed-in account.
 * A value stored under another `ownerId` reads as missing, and a write while signed out deletes.
 */
export function createAccountStorage(storage, getOwnerId) {
  return {
    async getItem(key) {
      const record = JSON.parse(await storage.getItem(key));
      return record?.ownerId === getOwnerId() ? record.value : null;
    },

    setItem(key, value) {
      const ownerId = getOwnerId();
      return ownerId
        ? storage.setItem(key, JSON.stringify({ ownerId, value }))
        : storage.removeItem(key);
    },

    removeItem: (key) => storage.removeItem(key),
  };
}

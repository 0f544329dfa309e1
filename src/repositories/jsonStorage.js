/** Neither method rejects, because a storage failure must never block recording or saving. */
export function createJsonStorage(keyValueStorage) {
  return {
    /** Resolves to null if the value of `key` is missing, unreadable or not JSON. */
    async readValue(key) {
      try {
        return JSON.parse(await keyValueStorage.getItem(key));
      } catch {
        return null;
      }
    },

    /** Resolves to whether the write succeeded. */
    async writeValue(key, value) {
      try {
        await keyValueStorage.setItem(key, JSON.stringify(value));
        return true;
      } catch {
        return false;
      }
    },
  };
}

/** A phone's key-value storage, over a map that the test can look into. */
export function aStorage(stored = new Map()) {
  return {
    getItem: async key => stored.get(key) ?? null,
    setItem: async (key, value) => {
      stored.set(key, value);
    },
    removeItem: async key => {
      stored.delete(key);
    },
    getAllKeys: async () => [...stored.keys()],
  };
}

export function createFakeKeyValueStorage({ notifyChange }) {
  const entries = new Map();

  return {
    getItem: key => entries.get(key) ?? null,
    setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(
          `value of ${key} must be a string, got ${typeof value}`,
        );
      }
      entries.set(key, value);
      notifyChange();
    },
    removeItem(key) {
      entries.delete(key);
      notifyChange();
    },

    getEntries: () => Object.fromEntries(entries),
  };
}

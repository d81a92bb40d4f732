export function createFakeWebStorage({ notifyChange }) {
  const webStorage = {
    clearCount: 0,
    async clearAll() {
      webStorage.clearCount += 1;
      notifyChange();
    },
  };
  return webStorage;
}

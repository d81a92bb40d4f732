export function createFakeCredentialStorage({ notifyChange }) {
  const secrets = new Map();
  let isReadable = true;

  return {
    async getSecret(name) {
      if (!isReadable) {
        throw new Error(`secret ${name} is unreadable: the keychain is locked`);
      }
      return secrets.get(name) ?? null;
    },
    async setSecret(name, value) {
      // react-native-keychain rejects an empty value on Android.
      if (typeof value !== 'string' || value === '') {
        throw new TypeError(`secret ${name} must be a non-empty string`);
      }
      secrets.set(name, value);
      notifyChange();
    },
    async deleteSecret(name) {
      secrets.delete(name);
      notifyChange();
    },

    getEntries: () => Object.fromEntries(secrets),
    setReadable(value) {
      isReadable = value;
      notifyChange();
    },
  };
}

import * as Keychain from 'react-native-keychain';

function getItemOptions(name) {
  return { service: `app.postbell.mobile.${name}` };
}

export const credentialStorage = {
  async getSecret(name) {
    const item = await Keychain.getGenericPassword(getItemOptions(name));
    return item ? item.password : null;
  },

  async setSecret(name, value) {
    // A background check reads the secret while the phone is locked, and a
    // backup must not carry it to another phone.
    await Keychain.setGenericPassword(name, value, {
      ...getItemOptions(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(name) {
    await Keychain.resetGenericPassword(getItemOptions(name));
  },
};

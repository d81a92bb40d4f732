import { selectPlatform } from './support/selectPlatform';

function loadCredentialStorage() {
  const { NativeModules } = selectPlatform('android');
  const nativeModule = {
    getConstants: () => ({}),
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  };
  NativeModules.RNKeychainManager = nativeModule;
  return { nativeModule, ...require('../../src/adapters/credentialStorage') };
}

it('stores a secret for this phone only, readable while it is locked', async () => {
  const { credentialStorage, nativeModule } = loadCredentialStorage();

  await credentialStorage.setSecret('password', 'pä€ss');

  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'app.postbell.mobile.password',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'password',
    'pä€ss',
  );
});

it.each([
  [{ password: 'pä€ss' }, 'pä€ss'],
  [false, null],
])('reads the keychain item %j as %j', async (item, expected) => {
  const { credentialStorage, nativeModule } = loadCredentialStorage();
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(item);

  expect(await credentialStorage.getSecret('password')).toBe(expected);
});

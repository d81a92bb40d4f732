import { selectPlatform } from './support/selectPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
}));

function loadStorage(os) {
  selectPlatform(os);
  return {
    ...require('@dr.pogodin/react-native-fs'),
    ...require('react-native-mmkv'),
    ...require('../../src/adapters/keyValueStorage'),
  };
}

it('returns null for a missing key', () => {
  const { keyValueStorage } = loadStorage('android');

  expect(keyValueStorage.getItem('account')).toBeNull();
});

it('keeps the iOS files out of Documents', () => {
  const { createMMKV } = loadStorage('ios');

  expect(createMMKV.mock.lastCall[0].path).toBe('/Library/mmkv');
});

it('excludes the iOS files from backups', () => {
  const { mkdir } = loadStorage('ios');

  expect(mkdir).toHaveBeenCalledWith('/Library/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

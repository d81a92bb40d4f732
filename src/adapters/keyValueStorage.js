import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

// By default MMKV discards every record when the file's checksum is wrong.
const CONFIGURATION = { id: 'postbell', recoveryStrategy: 'recover-on-error' };

function openStorage() {
  if (Platform.OS === 'android') {
    return createMMKV(CONFIGURATION);
  }
  // The default directory is in Documents, which the Files app exposes. A
  // backup would carry calendar event ids to a phone where they do not apply.
  const path = `${LibraryDirectoryPath}/mmkv`;
  mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return createMMKV({ ...CONFIGURATION, path });
}

const storage = openStorage();

export const keyValueStorage = {
  getItem: key => storage.getString(key) ?? null,
  setItem: (key, value) => storage.set(key, value),
  removeItem: key => storage.remove(key),
};

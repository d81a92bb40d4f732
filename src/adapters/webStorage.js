import { requireNativeModule } from 'expo';

// Implemented in modules/web-storage.
const nativeModule = requireNativeModule('PostbellWebStorage');

export const webStorage = {
  clearAll: () => nativeModule.clearAll(),
};

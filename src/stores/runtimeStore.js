import { createStore } from 'zustand/vanilla';

/** State that ends with the process. */
export function createRuntimeStore() {
  return createStore(() => ({
    // 'checking', 'verified' or 'failed'.
    licenseStatus: 'checking',
    isOnline: true,
    isChecking: false,
    // True while Setup's Test or a sign-out has sole use of the cookies.
    isAccountLocked: false,
    // Null until the first read.
    permissions: null,
    // Names of the settings that a denied permission kept off.
    deniedSettings: [],
    // Where a notification tap leads, until the navigator is ready for it.
    pendingDestination: null,
  }));
}

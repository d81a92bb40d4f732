import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Subscribes to the store that `createStores` calls `storeName`. */
export function useAppStore(storeName, selector) {
  return useStore(useServices().stores[storeName], selector);
}

export function useAccount() {
  return useAppStore('account', state => state.account);
}

export function useSetting(name) {
  return useAppStore('settings', settings => settings[name]);
}

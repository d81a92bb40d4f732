import { createStore, useStore } from 'zustand';

const emptyStore = createStore(() => ({}));

/** Returns the sign-in state of a web page, which is empty while `page` is null. */
export function usePageState(page) {
  return useStore(page?.store ?? emptyStore);
}

import { del, get, set } from 'idb-keyval';

const SNAPSHOT_KEY = 'phoneSnapshot';
// Files exceed the quota of localStorage, so IndexedDB holds them.
const DOWNLOADS_KEY = 'phoneDownloads';

export function loadSnapshot() {
  return JSON.parse(localStorage.getItem(SNAPSHOT_KEY));
}

export async function loadDownloads() {
  return (await get(DOWNLOADS_KEY)) ?? [];
}

/** Keeps the phone's state across page loads, until `eraseState` is called. */
export function startPersistence(device, captureSnapshot) {
  let savedDownloads = device.fileDownloader.downloads;

  function saveSnapshot() {
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(captureSnapshot()));
  }

  function saveDownloads() {
    if (device.fileDownloader.downloads !== savedDownloads) {
      savedDownloads = device.fileDownloader.downloads;
      set(DOWNLOADS_KEY, savedDownloads);
    }
  }

  window.addEventListener('pagehide', saveSnapshot);
  const unsubscribe = device.subscribe(saveDownloads);

  return {
    async eraseState() {
      window.removeEventListener('pagehide', saveSnapshot);
      unsubscribe();
      localStorage.removeItem(SNAPSHOT_KEY);
      await del(DOWNLOADS_KEY);
    },
  };
}

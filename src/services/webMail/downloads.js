import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { addCounter, getAttachmentName } from './fileName';

function getResponseError({ status, headers }) {
  if ([401, 440, 449].includes(status)) {
    return 'sessionEnded';
  }
  if (status !== 200) {
    return 'serverError';
  }
  // Redirects are followed, so the sign-in page arrives with status 200.
  const isWebPage =
    !headers['content-disposition'] &&
    /^text\/html/i.test(headers['content-type']);
  return isWebPage ? 'sessionEnded' : null;
}

/**
 * Saves attachments and opens them. A download stays in the store while its
 * `status` is 'running', or until dismissed if it is 'failed' or 'notOpened'.
 */
export function createDownloads({ adapters }) {
  const { fileDownloader, fileViewer, cookieJar, deviceInfo } = adapters;
  const store = createStore(() => ({ downloads: [] }));
  const abortControllers = new Map();
  const namingLock = new Mutex();
  let nextId = 1;

  function updateDownload(id, changes) {
    store.setState(({ downloads }) => ({
      downloads: downloads.map(download =>
        download.id === id ? { ...download, ...changes } : download,
      ),
    }));
  }

  /** Cancels a running download, or dismisses a finished one. */
  function removeDownload(id) {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    store.setState(({ downloads }) => ({
      downloads: downloads.filter(download => download.id !== id),
    }));
  }

  async function saveWithUniqueName(cachePath, requestedName) {
    let fileName = requestedName;
    for (
      let counter = 2;
      await fileDownloader.hasDownload(fileName);
      counter += 1
    ) {
      fileName = addCounter(requestedName, counter);
    }
    return {
      fileName,
      ...(await fileDownloader.moveToDownloads(cachePath, fileName)),
    };
  }

  async function fetchToCache(id, url, signal) {
    const cookies = await cookieJar.getCookies(url);
    return fileDownloader.downloadToCache({
      url,
      signal,
      headers: {
        Cookie: cookies.map(({ name, value }) => `${name}=${value}`).join('; '),
        'User-Agent': deviceInfo.userAgent,
      },
      onStart: ({ headers }) =>
        updateDownload(id, {
          fileName: getAttachmentName(headers['content-disposition']),
        }),
      onProgress: progress => updateDownload(id, progress),
    });
  }

  /** Returns the final state to show, or null if the file is open in a viewer. */
  async function runDownload(id, url, signal) {
    const response = await fetchToCache(id, url, signal).catch(() => null);
    if (!response) {
      return { status: 'failed', error: 'network' };
    }
    const error = getResponseError(response);
    if (error) {
      await fileDownloader.deleteFile(response.path);
      return { status: 'failed', error };
    }
    const requestedName = getAttachmentName(
      response.headers['content-disposition'],
    );
    const { path, ...file } = await namingLock.runExclusive(() =>
      saveWithUniqueName(response.path, requestedName),
    );
    return fileViewer.openFile(path).then(
      () => null,
      () =>
        file.isInDownloads
          ? { status: 'notOpened', fileName: file.fileName }
          : { status: 'failed', error: 'storage' },
    );
  }

  async function downloadAttachment(url) {
    const earlierDownload = store
      .getState()
      .downloads.find(download => download.url === url);
    if (earlierDownload?.status === 'running') {
      return;
    }
    const id = nextId++;
    const abortController = new AbortController();
    abortControllers.set(id, abortController);
    store.setState(({ downloads }) => ({
      downloads: [
        ...downloads.filter(download => download.status === 'running'),
        {
          id,
          url,
          status: 'running',
          fileName: getAttachmentName(),
          receivedBytes: 0,
          totalBytes: null,
        },
      ],
    }));
    const finalState = await runDownload(id, url, abortController.signal).catch(
      () => ({
        status: 'failed',
        error: 'storage',
      }),
    );
    if (finalState) {
      updateDownload(id, finalState);
    } else {
      removeDownload(id);
    }
  }

  function clearDownloads() {
    store.getState().downloads.forEach(({ id }) => removeDownload(id));
    return fileDownloader.clearCache();
  }

  return { store, downloadAttachment, removeDownload, clearDownloads };
}

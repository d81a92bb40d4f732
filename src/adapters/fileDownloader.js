import * as FileSystem from '@dr.pogodin/react-native-fs';
import { PermissionsAndroid, Platform } from 'react-native';

const CACHE_DIRECTORY = `${FileSystem.CachesDirectoryPath}/attachments`;
const DOWNLOADS_DIRECTORY =
  Platform.OS === 'android'
    ? FileSystem.DownloadDirectoryPath
    : FileSystem.DocumentDirectoryPath;
// Up to Android 10, a file in Downloads needs a permission and a media scan.
const HAS_LEGACY_STORAGE = Platform.OS === 'android' && Platform.Version <= 29;
const TIMEOUT_MS = 15000;
const PROGRESS_INTERVAL_MS = 100;

let requestCount = 0;

function normalizeHeaders(headers) {
  return Object.fromEntries(
    Object.entries(headers ?? {}).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
}

function isSuccess(status) {
  return status >= 200 && status < 300;
}

async function deleteFile(path) {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

// The library's promise alone is not enough. On iOS it stays pending after an
// interruption that could be resumed. On Android it notices a stop only at the
// next chunk, and rejects an error response that has no body.
function transferFile(path, { url, headers, signal, onStart, onProgress }) {
  const requestHeaders = normalizeHeaders(headers);
  // An explicit Cookie header would follow a redirect to another host. The
  // native cookie store supplies the cookies of each URL instead.
  delete requestHeaders.cookie;

  return new Promise((resolve, reject) => {
    function resolveResponse(response) {
      resolve({
        status: response.statusCode,
        headers: normalizeHeaders(response.headers),
        path,
      });
    }

    const { jobId, promise } = FileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers: requestHeaders,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin(response) {
        if (isSuccess(response.statusCode)) {
          onStart?.({ headers: normalizeHeaders(response.headers) });
        } else {
          resolveResponse(response);
        }
      },
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.({
          receivedBytes: bytesWritten,
          totalBytes: contentLength > 0 ? contentLength : null,
        }),
      resumable: () => reject(new Error(`download to ${path} was interrupted`)),
    });
    promise.then(
      response =>
        signal?.aborted ? deleteFile(path) : resolveResponse(response),
      error => deleteFile(path).finally(() => reject(error)),
    );
    signal?.addEventListener('abort', () => {
      FileSystem.stopDownload(jobId);
      reject(new Error(`download to ${path} was aborted`));
    });
  });
}

async function downloadToCache(request) {
  // Requested first, because `hasDownload` sees no file without the permission.
  if (HAS_LEGACY_STORAGE) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    );
  }
  await FileSystem.mkdir(CACHE_DIRECTORY);
  if (request.signal?.aborted) {
    throw new Error('signal was aborted before the download started');
  }
  requestCount += 1;
  return transferFile(
    `${CACHE_DIRECTORY}/${Date.now()}-${requestCount}.part`,
    request,
  );
}

async function moveToDownloads(path, fileName) {
  const downloadPath = `${DOWNLOADS_DIRECTORY}/${fileName}`;
  try {
    await FileSystem.moveFile(path, downloadPath);
  } catch {
    const cachePath = `${CACHE_DIRECTORY}/${fileName}`;
    await deleteFile(cachePath);
    await FileSystem.moveFile(path, cachePath);
    return { path: cachePath, isInDownloads: false };
  }
  if (HAS_LEGACY_STORAGE) {
    await FileSystem.scanFile(downloadPath);
  }
  return { path: downloadPath, isInDownloads: true };
}

export const fileDownloader = {
  downloadToCache,
  deleteFile,
  hasDownload: fileName =>
    FileSystem.exists(`${DOWNLOADS_DIRECTORY}/${fileName}`),
  moveToDownloads,
  clearCache: () => deleteFile(CACHE_DIRECTORY),
};

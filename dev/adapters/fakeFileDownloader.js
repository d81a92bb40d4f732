function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readBody(response, onProgress) {
  const totalBytes = Number(response.headers.get('content-length')) || null;
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  let result = await reader.read();
  while (!result.done) {
    chunks.push(result.value);
    receivedBytes += result.value.length;
    onProgress?.({ receivedBytes, totalBytes });
    result = await reader.read();
  }
  return concatenateChunks(chunks, receivedBytes);
}

function createFile(directory, fileName, bytes) {
  return { fileName, path: `${directory}/${fileName}`, bytes };
}

function omitFile(files, path) {
  return files.filter(file => file.path !== path);
}

/** Downloads over real HTTP and keeps the files in memory. */
export function createFakeFileDownloader({ notifyChange }) {
  let isDownloadsWritable = true;
  let requestCount = 0;

  function storeFile(listName, file) {
    downloader[listName] = [...omitFile(downloader[listName], file.path), file];
    notifyChange();
    return file.path;
  }

  const downloader = {
    downloads: [],
    cachedFiles: [],

    async downloadToCache({ url, headers, signal, onStart, onProgress }) {
      const response = await fetch(url, {
        headers,
        signal,
        credentials: 'include',
      });
      const responseHeaders = Object.fromEntries(response.headers);
      requestCount += 1;
      const file = createFile('/cache', `${requestCount}.part`);
      // react-native-fs writes no file for an error response.
      if (response.ok) {
        onStart?.({ headers: responseHeaders });
        const bytes = await readBody(response, onProgress);
        storeFile('cachedFiles', { ...file, bytes });
      }
      return {
        status: response.status,
        headers: responseHeaders,
        path: file.path,
      };
    },
    async deleteFile(path) {
      downloader.cachedFiles = omitFile(downloader.cachedFiles, path);
      downloader.downloads = omitFile(downloader.downloads, path);
      notifyChange();
    },
    hasDownload: async fileName =>
      downloader.downloads.some(file => file.fileName === fileName),
    async moveToDownloads(path, fileName) {
      const source = downloader.cachedFiles.find(file => file.path === path);
      if (!source) {
        throw new Error(`path must name a cached file, got ${path}`);
      }
      await downloader.deleteFile(path);
      const [listName, directory] = isDownloadsWritable
        ? ['downloads', '/downloads']
        : ['cachedFiles', '/cache'];
      return {
        path: storeFile(
          listName,
          createFile(directory, fileName, source.bytes),
        ),
        isInDownloads: isDownloadsWritable,
      };
    },
    async clearCache() {
      downloader.cachedFiles = [];
      notifyChange();
    },

    setDownloadsWritable(value) {
      isDownloadsWritable = value;
    },
  };
  return downloader;
}

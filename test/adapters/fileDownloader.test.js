import { selectPlatform } from './support/selectPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  DownloadDirectoryPath: '/downloads',
  downloadFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  scanFile: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

function loadDownloader(os, version) {
  const { PermissionsAndroid } = selectPlatform(os, version);
  return {
    library: require('@dr.pogodin/react-native-fs'),
    requestPermission: jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted'),
    ...require('../../src/adapters/fileDownloader'),
  };
}

/** Starts a download whose native job stays pending until the test settles it. */
async function startDownload({ os = 'android', version, ...request } = {}) {
  const fixture = loadDownloader(os, version);
  const job = {};
  fixture.library.downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: new Promise((resolve, reject) =>
      Object.assign(job, options, { resolve, reject }),
    ),
  }));
  const result = fixture.fileDownloader.downloadToCache({
    url: 'https://mail.contoso.com/owa/attachment',
    ...request,
  });
  await new Promise(setImmediate);
  return { ...fixture, job, result };
}

it('resolves with the status, lower-case headers and the file path', async () => {
  const { job, result } = await startDownload();

  job.resolve({ statusCode: 200, headers: { 'Content-Type': 'image/png' } });

  expect(await result).toEqual({
    status: 200,
    headers: { 'content-type': 'image/png' },
    path: job.toFile,
  });
});

it('sends no Cookie header that a redirect could carry to another host', async () => {
  const { job } = await startDownload({
    headers: { Cookie: 'cadata=1', 'User-Agent': 'Chrome' },
  });

  expect(job.headers).toEqual({ 'user-agent': 'Chrome' });
});

it('reports an unknown length as null', async () => {
  const onProgress = jest.fn();
  const { job } = await startDownload({ onProgress });

  job.progress({ bytesWritten: 512, contentLength: -1 });

  expect(onProgress).toHaveBeenCalledWith({
    receivedBytes: 512,
    totalBytes: null,
  });
});

it('reports the status of an error response with no body', async () => {
  const { job, result } = await startDownload();

  job.begin({ statusCode: 440, headers: {} });
  job.reject(new Error('Stream closed'));

  expect(await result).toMatchObject({ status: 440 });
});

it('deletes the partial file after a network failure', async () => {
  const { job, result, library } = await startDownload();

  job.reject(new Error('Connection reset'));

  await expect(result).rejects.toThrow('Connection reset');
  expect(library.unlink).toHaveBeenCalledWith(job.toFile);
});

it('rejects an iOS download that is interrupted and never settles', async () => {
  const { job, result } = await startDownload({ os: 'ios' });

  job.resumable();

  await expect(result).rejects.toThrow('interrupted');
});

it('stops the job and rejects at once on abort', async () => {
  const controller = new AbortController();
  const { result, library } = await startDownload({
    signal: controller.signal,
  });

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(library.stopDownload).toHaveBeenCalledWith(7);
});

it.each([
  [29, 1],
  [30, 0],
])(
  'at Android API level %s makes %s storage permission requests',
  async (version, expectedCount) => {
    const { requestPermission } = await startDownload({ version });

    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  ['android', '/downloads/Übersicht 1.pdf'],
  ['ios', '/documents/Übersicht 1.pdf'],
])('saves a download on %s as %s', async (os, path) => {
  const { fileDownloader, library } = loadDownloader(os);

  await fileDownloader.moveToDownloads('/caches/1.part', 'Übersicht 1.pdf');

  expect(library.moveFile.mock.calls).toEqual([['/caches/1.part', path]]);
});

it('keeps the file in the cache when Downloads refuses it', async () => {
  const { fileDownloader, library } = loadDownloader('android');
  library.moveFile.mockRejectedValueOnce(new Error('EACCES'));

  const result = await fileDownloader.moveToDownloads(
    '/caches/1.part',
    'Plan.pdf',
  );

  expect(result).toEqual({
    path: '/caches/attachments/Plan.pdf',
    isInDownloads: false,
  });
});

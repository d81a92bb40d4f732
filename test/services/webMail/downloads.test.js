import { waitForState } from '../../../src/utils/waitForState';
import { createSignedInFixture } from '../../support/fixture';

const CONTENT = Buffer.from([0, 255, 13, 10, 128]);

async function createAttachmentFixture(attachmentFields) {
  const fixture = await createSignedInFixture();
  const { server, cookieJar, services } = fixture;
  const { attachments } = server.addMessage({
    attachments: [
      {
        name: 'Übersicht 1.pdf',
        content: CONTENT,
        contentType: 'application/pdf',
        ...attachmentFields,
      },
    ],
  });
  const cookies = await cookieJar.getCookies(server.serverUrl);
  const query = new URLSearchParams({
    id: attachments[0].id,
    'X-OWA-CANARY': cookies.find(({ name }) => name === 'X-OWA-CANARY').value,
  });
  const url = `${server.serverUrl}service.svc/s/GetFileAttachment?${query}`;
  return { ...fixture, downloads: services.downloads, url };
}

it('saves the same bytes under unique names', async () => {
  const { downloads, url, fileDownloader } = await createAttachmentFixture();

  await downloads.downloadAttachment(url);
  await downloads.downloadAttachment(url);

  expect(
    fileDownloader.downloads.map(({ fileName, bytes }) => [
      fileName,
      Buffer.from(bytes),
    ]),
  ).toEqual([
    ['Übersicht 1.pdf', CONTENT],
    ['Übersicht 1 (2).pdf', CONTENT],
  ]);
});

it('opens the saved file in a viewer', async () => {
  const { downloads, url, fileDownloader, fileViewer } =
    await createAttachmentFixture();

  await downloads.downloadAttachment(url);

  expect(fileViewer.openedPaths).toEqual([fileDownloader.downloads[0].path]);
});

it('downloads once for a double tap', async () => {
  const { downloads, url, fileDownloader } = await createAttachmentFixture();

  await Promise.all([
    downloads.downloadAttachment(url),
    downloads.downloadAttachment(url),
  ]);

  expect(fileDownloader.downloads).toHaveLength(1);
});

it('saves an attachment that is itself a web page', async () => {
  const { downloads, url, fileDownloader } = await createAttachmentFixture({
    name: 'page.html',
    contentType: 'text/html',
  });

  await downloads.downloadAttachment(url);

  expect(fileDownloader.downloads).toMatchObject([{ fileName: 'page.html' }]);
});

it.each([
  ['sessionEnded', server => server.expireSessions()],
  ['serverError', server => server.setFault('serverError')],
  ['network', server => server.setFault('connectionReset')],
])('reports %s and keeps no file', async (error, breakServer) => {
  const { server, downloads, url, fileDownloader } =
    await createAttachmentFixture();
  breakServer(server);

  await downloads.downloadAttachment(url);

  expect(downloads.store.getState().downloads).toMatchObject([
    { status: 'failed', error },
  ]);
  expect(fileDownloader).toMatchObject({ downloads: [], cachedFiles: [] });
});

it('keeps the file and says so when no viewer is installed', async () => {
  const { downloads, url, fileViewer } = await createAttachmentFixture();
  fileViewer.setHasViewer(false);

  await downloads.downloadAttachment(url);

  expect(downloads.store.getState().downloads).toMatchObject([
    { status: 'notOpened', fileName: 'Übersicht 1.pdf' },
  ]);
});

it('keeps no file and shows no error after Cancel', async () => {
  const { downloads, url, fileDownloader } = await createAttachmentFixture({
    content: Buffer.alloc(1e6),
    transferDurationMs: 5000,
  });
  const download = downloads.downloadAttachment(url);
  const state = await waitForState(
    downloads.store,
    ({ downloads: [{ receivedBytes }] }) => receivedBytes > 0,
  );

  downloads.removeDownload(state.downloads[0].id);
  await download;

  expect(downloads.store.getState().downloads).toEqual([]);
  expect(fileDownloader).toMatchObject({ downloads: [], cachedFiles: [] });
});

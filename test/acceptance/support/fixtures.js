import { test as baseTest, expect } from '@playwright/test';
import { startExchangeServer } from '../../../dev/exchangeServer/startExchangeServer';
import { createPhoneDriver } from './createPhoneDriver';

// Chromium logs every 4xx, 5xx and failed request, which tests cause on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

function collectConsoleErrors(page) {
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      consoleErrors.push(message.text());
    }
  });
  return consoleErrors;
}

export const test = baseTest.extend({
  defaultPhoneSettings: [{}, { option: true }],
  hasSampleData: [false, { option: true }],
  /** The time at which the phone's and the server's clocks start; null for now. */
  startTime: [null, { option: true }],

  clockOffsetMs: ({ startTime }, provideFixture) =>
    provideFixture(startTime ? new Date(startTime) - Date.now() : 0),

  async server({ hasSampleData, clockOffsetMs }, provideFixture) {
    const server = await startExchangeServer({
      previewOrigin: process.env.PREVIEW_ORIGIN,
    });
    server.setPreviewClockOffset(clockOffsetMs);
    if (hasSampleData) {
      server.addSampleData();
    }
    await provideFixture(server);
    await server.close();
  },

  /** Also fails the test on an uncaught error, a console error or a warning. */
  async phone(
    { page, server, clockOffsetMs, defaultPhoneSettings },
    provideFixture,
  ) {
    const consoleErrors = collectConsoleErrors(page);
    await provideFixture(
      createPhoneDriver({
        page,
        previewOrigin: process.env.PREVIEW_ORIGIN,
        serverOrigin: server.origin,
        defaultSettings: defaultPhoneSettings,
        clockOffsetMs,
      }),
    );
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };

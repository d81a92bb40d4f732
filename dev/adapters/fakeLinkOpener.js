export function createFakeLinkOpener({ notifyChange }) {
  let hasHandler = true;

  const linkOpener = {
    openedUrls: [],
    appSettingsOpenCount: 0,

    async openUrl(url) {
      if (!hasHandler) {
        throw new Error(`no installed app handles url ${url}`);
      }
      linkOpener.openedUrls.push(url);
      notifyChange();
    },
    async openAppSettings() {
      linkOpener.appSettingsOpenCount += 1;
      notifyChange();
    },

    setHasHandler(value) {
      hasHandler = value;
    },
  };
  return linkOpener;
}

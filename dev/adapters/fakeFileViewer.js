export function createFakeFileViewer({ notifyChange }) {
  const fileViewer = {
    hasViewer: true,
    openedPaths: [],

    async openFile(path) {
      if (!fileViewer.hasViewer) {
        throw new Error(`no installed viewer handles path ${path}`);
      }
      fileViewer.openedPaths.push(path);
      notifyChange();
    },

    setHasViewer(hasViewer) {
      fileViewer.hasViewer = hasViewer;
      notifyChange();
    },
  };
  return fileViewer;
}

export function createFakeClipboard({ notifyChange }) {
  const clipboard = {
    text: '',
    async setText(text) {
      clipboard.text = text;
      notifyChange();
    },
  };
  return clipboard;
}

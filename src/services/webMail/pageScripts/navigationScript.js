const NAVIGATION_SOURCE = `
  const editors = document.querySelectorAll('textarea, [contenteditable="true"]');
  const hasOpenDraft = Array.from(editors).some(editor => editor.offsetParent !== null);
  if (location.href !== url) {
    location.assign(url);
  } else if (!hasOpenDraft) {
    // Web mail changes views without changing its URL.
    location.reload();
  }
`;

export function buildNavigationScript(url) {
  return `(function (url) {${NAVIGATION_SOURCE}})(${JSON.stringify(url)}); true;`;
}

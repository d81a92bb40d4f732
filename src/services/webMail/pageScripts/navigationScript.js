const DRAFT_QUESTION = 'Leave your draft? What you have written may be lost.';

const HAS_OPEN_DRAFT = `Array.from(document.querySelectorAll('textarea, [contenteditable="true"]'))
  .some(editor => editor.offsetParent !== null)`;

function addDraftQuestion(statement) {
  return `if (!${HAS_OPEN_DRAFT} || confirm(${JSON.stringify(DRAFT_QUESTION)})) { ${statement} } true;`;
}

export const RELOAD_SCRIPT = addDraftQuestion('location.reload();');

/** For a reload that the user did not ask for. */
export const RELOAD_UNLESS_DRAFT_SCRIPT = `if (!${HAS_OPEN_DRAFT}) { location.reload(); } true;`;

export function buildNavigationScript(url) {
  const urlLiteral = JSON.stringify(url);
  // Web mail changes views without changing its URL.
  return addDraftQuestion(
    `location.href === ${urlLiteral} ? location.reload() : location.assign(${urlLiteral});`,
  );
}

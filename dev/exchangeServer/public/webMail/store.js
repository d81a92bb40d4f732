const NOTICE_DURATION_MS = 3000;

export const EMPTY_DRAFT = { to: '', subject: '', body: '', files: [] };

export const state = {
  mailbox: null,
  draft: EMPTY_DRAFT,
  isSending: false,
  notice: null,
};

export const stateEvents = new EventTarget();

let noticeTimer;

export function updateState(changes) {
  Object.assign(state, changes);
  stateEvents.dispatchEvent(new Event('change'));
}

export function showNotice(notice) {
  updateState({ notice });
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(
    () => updateState({ notice: null }),
    NOTICE_DURATION_MS,
  );
}

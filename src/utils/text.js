export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSubject(subject) {
  return subject.trim() || '(No subject)';
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatFileSize(byteCount) {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}

import { randomBytes } from 'node:crypto';

// Every id contains '+', '/' and '=', so a missing URL encoding always fails.
function createId(prefix, length) {
  const randomText = randomBytes(length).toString('base64');
  return `${`${prefix}+/${randomText}`.slice(0, length - 1)}=`;
}

export const createItemId = () => createId('AAMkAD', 152);

export const createOccurrenceId = () => createId('AAMkAD', 168);

export const createAttachmentId = () => createId('AAMkAD', 180);

export const createFolderId = () => createId('AQMkAD', 120);

export const createChangeKey = () => createId('CQAAABYA', 40);

export function createToken(length = 43) {
  return randomBytes(length).toString('base64url').slice(0, length);
}

export const createCanary = () => `${createToken(75)}.`;

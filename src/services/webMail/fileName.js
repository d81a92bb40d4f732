import { parse as parseContentDisposition } from 'content-disposition';
import sanitizeFileName from 'sanitize-filename';
import { decodePercentEscapes } from '../../utils/url';

// With up to 4 bytes each, a counter and an extension, this fits in 255 bytes.
const MAX_STEM_LENGTH = 58;
const MAX_ASCII_STEM_LENGTH = 4 * MAX_STEM_LENGTH;
// These can make "exe.pdf" display in place of "fdp.exe".
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;

function splitExtension(fileName) {
  const extension = fileName.match(/\.[a-z0-9]{1,10}$/i)?.[0] ?? '';
  return {
    stem: fileName.slice(0, fileName.length - extension.length),
    extension,
  };
}

/** Returns a name that is safe to create in a directory, from a Content-Disposition header. */
export function getAttachmentName(contentDisposition = 'attachment') {
  const { filename = '' } =
    parseContentDisposition(contentDisposition).parameters;
  // Exchange percent-encodes UTF-8 in the plain filename parameter.
  const decodedName = /filename\*/i.test(contentDisposition)
    ? filename
    : decodePercentEscapes(filename);
  const baseName = decodedName
    .replace(DIRECTION_OVERRIDES, '')
    .replace(/^[\s./\\]+(?=.*\.)/, '');
  const { stem, extension } = splitExtension(baseName.trim());
  const safeStem = sanitizeFileName(stem, { replacement: '_' });
  const maxLength = /^[ -~]*$/.test(safeStem)
    ? MAX_ASCII_STEM_LENGTH
    : MAX_STEM_LENGTH;
  return `${[...safeStem].slice(0, maxLength).join('') || 'Attachment'}${extension}`;
}

/** Gives "Report (2).pdf" for "Report.pdf" and 2. */
export function addCounter(fileName, counter) {
  const { stem, extension } = splitExtension(fileName);
  return `${stem} (${counter})${extension}`;
}

import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

// License files are wrapped for a wider screen than a phone's.
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Returns the About screen's entry for the package in `directory`. */
export function readPackageLicense(directory) {
  const readText = fileName =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { name, version, license } = JSON.parse(readText('package.json'));
  if (typeof license !== 'string') {
    throw new Error(
      `license of ${name} must be an SPDX expression, got ${license}`,
    );
  }
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => unwrapParagraphs(readText(fileName)))
    .join('\n\n');

  return {
    name,
    version,
    license,
    text: text || `${name} is distributed under the ${license} license.`,
  };
}

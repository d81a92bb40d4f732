import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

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
    .map(fileName => readText(fileName).replaceAll('\r\n', '\n').trim())
    .join('\n\n');

  return {
    name,
    version,
    license,
    text: text || `${name} is distributed under the ${license} license.`,
  };
}

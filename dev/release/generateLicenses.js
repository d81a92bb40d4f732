import { writeFileSync } from 'node:fs';
import { readPackageLicense } from './packageLicense';
import { PLATFORMS, buildReleaseBundle } from './releaseBundle';

const OUTPUT_PATH = 'src/data/licenses.json';

const modules = PLATFORMS.flatMap(
  platform => buildReleaseBundle(platform).modules,
);
const packageDirectories = new Set(
  modules.map(({ packageDirectory }) => packageDirectory).filter(Boolean),
);
// npm can install one version of a package in several directories.
const licensesById = new Map(
  [...packageDirectories]
    .map(readPackageLicense)
    .map(entry => [`${entry.name} ${entry.version}`, entry]),
);
const licenses = [...licensesById.keys()]
  .sort()
  .map(id => licensesById.get(id));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);

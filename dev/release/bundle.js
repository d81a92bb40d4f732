import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { PLATFORMS, buildReleaseBundle } from './releaseBundle';

const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};
const LISTED_PACKAGE_COUNT = 5;

function assertNoDevelopmentCode(platform, modules) {
  const developmentPaths = modules
    .map(({ filePath }) => filePath)
    .filter(filePath => /^(dev|test)\//.test(filePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `the ${platform} release bundle must not contain dev/ or test/, got ${developmentPaths.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const compilerPath = require.resolve(
    `hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function findLargestPackages(modules) {
  const byteCounts = new Map();
  for (const { packageDirectory, byteCount } of modules) {
    const name = packageDirectory?.split('node_modules/').at(-1) ?? '(app)';
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  }
  return [...byteCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, LISTED_PACKAGE_COUNT);
}

function formatSize(byteCount) {
  return `${Math.round(byteCount / 1000)} kB`;
}

for (const platform of PLATFORMS) {
  const { bundlePath, modules } = buildReleaseBundle(platform);
  assertNoDevelopmentCode(platform, modules);
  const { size } = statSync(compileBytecode(bundlePath));

  console.log(`\n${platform}: ${formatSize(size)} of Hermes bytecode`);
  console.log('Largest packages, as minified JavaScript:');
  for (const [name, byteCount] of findLargestPackages(modules)) {
    console.log(`${formatSize(byteCount).padStart(9)}  ${name}`);
  }
}

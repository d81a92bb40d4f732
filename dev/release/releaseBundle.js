import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

// Metro's source map has one section for each module, and each starts a line.
function readModules(bundlePath, sourceMapPath) {
  const lines = readFileSync(bundlePath, 'utf8').split('\n');
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  return sections.map(({ offset, map }, index) => {
    const filePath = map.sources[0].replace(/^\//, '');
    const moduleLines = lines.slice(
      offset.line,
      sections[index + 1]?.offset.line,
    );
    return {
      filePath,
      packageDirectory: filePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? null,
      byteCount: Buffer.byteLength(moduleLines.join('\n')),
    };
  });
}

/** Bundles index.js into build/ with the command that Gradle and Xcode run. */
export function buildReleaseBundle(platform) {
  const outputDirectory = path.resolve('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', 'index.js'],
      ...['--dev', 'false'],
      ...['--minify', 'true'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory],
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );

  return { bundlePath, modules: readModules(bundlePath, sourceMapPath) };
}

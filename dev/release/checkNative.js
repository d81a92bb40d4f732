// Runs the steps of a native build that need no SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PLATFORMS } from './releaseBundle';

function runTool(...commandLine) {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    encoding: 'utf8',
  });
}

function queryAutolinking(command, platform) {
  return JSON.parse(
    runTool(
      'expo-modules-autolinking',
      command,
      '--platform',
      platform,
      '--json',
    ),
  );
}

function getLinkedNames(platform) {
  const { modules } = queryAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNativeConfig = queryAutolinking('react-native-config', platform);
  return new Set([
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ]);
}

function checkAutolinking(platform) {
  const linkedNames = getLinkedNames(platform);
  const expectedNames = [
    ...Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android`),
    ),
    ...readdirSync('modules').filter(name =>
      existsSync(`modules/${name}/android`),
    ),
  ];
  const missingNames = expectedNames.filter(name => !linkedNames.has(name));
  if (missingNames.length > 0) {
    throw new Error(
      `autolinking for ${platform} omits ${missingNames.join(', ')}`,
    );
  }
  return linkedNames.size;
}

function runCodegen(platform) {
  const outputDirectory = path.resolve('build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runTool(
    'react-native',
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  );
  const entries = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

console.log(runTool('expo-modules-autolinking', 'verify').trim());
for (const platform of PLATFORMS) {
  const moduleCount = checkAutolinking(platform);
  const fileCount = runCodegen(platform);
  console.log(
    `${platform}: ${moduleCount} native modules linked, ${fileCount} files generated`,
  );
}

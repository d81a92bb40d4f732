const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@preeternal/react-native-cookie-manager',
    '@react-native-community/*',
    'expo',
    'expo-*',
    'react-native-background-fetch',
    'react-native-device-info',
    'react-native-file-viewer-turbo',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-webview',
  ],
  message: 'Only src/adapters/ imports a native-only library.',
};
const deviceAdapters = {
  group: ['**/adapters', '**/adapters/**'],
  message: 'Only the phone entry points import src/adapters/.',
};
const developmentCode = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import dev/ or test/.',
};
const screens = {
  group: ['**/screens/**', '**/navigation/**'],
  message: 'Imports point from screens to components, not back.',
};
const userInterface = {
  group: [
    'react',
    'react-native',
    '@react-navigation/*',
    '**/components/**',
    '**/hooks/**',
  ],
  message: 'Services, stores and utils run headless, without React.',
};
const applicationLogic = {
  group: ['**/services/**', '**/stores/**'],
  message: 'Utils must not import services or stores.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const sourceRestrictions = [nativeLibraries, deviceAdapters, developmentCode];
const headlessRestrictions = [...sourceRestrictions, screens, userInterface];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  overrides: [
    restrictImports(['src/**'], sourceRestrictions),
    restrictImports(['./index.js', 'src/adapters/**'], [developmentCode]),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...sourceRestrictions, screens],
    ),
    restrictImports(['src/services/**', 'src/stores/**'], headlessRestrictions),
    restrictImports(
      ['src/utils/**'],
      [...headlessRestrictions, applicationLogic],
    ),
    {
      ...restrictImports(
        ['dev/**'],
        [{ ...deviceAdapters, group: ['**/src/adapters/**'] }],
      ),
      excludedFiles: ['dev/phone/**'],
    },
    {
      files: ['src/**', './index.js'],
      rules: {
        'no-console': 'error',
        // React Native's versions misread hosts or depend on JS timers.
        'no-restricted-globals': ['error', 'URL', 'URLSearchParams', 'fetch'],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['dev/**', 'test/**'],
      env: { node: true, browser: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};

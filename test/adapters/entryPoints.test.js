import { selectPlatform } from './support/selectPlatform';

const UI_MODULES = [
  '../../src/App',
  '@react-native-community/datetimepicker',
  '@react-navigation/native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-webview',
];

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('@notifee/react-native', () => ({
  AndroidCategory: {},
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@preeternal/react-native-cookie-manager', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '1',
  getInstallerPackageName: async () => 'unknown',
  getVersion: () => '1.0.0',
}));
jest.mock('react-native-file-viewer-turbo', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({ getString: jest.fn(), set: jest.fn() }),
}));

/** Evaluates an entry point with the real adapters and services. */
function startProcess(os, entryPath = '../../index') {
  const { AppRegistry } = selectPlatform(os);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const evaluatedUiModules = [];
  for (const name of UI_MODULES) {
    jest.doMock(name, () => {
      evaluatedUiModules.push(name);
      return {};
    });
  }
  const composition = require('../../src/services/createServices');
  const { createServices } = composition;
  const startBackgroundChecks = jest.fn();
  const createServicesSpy = jest
    .spyOn(composition, 'createServices')
    .mockImplementation(adapters => ({
      ...createServices(adapters),
      startBackgroundChecks,
    }));

  require(entryPath);

  const [adapters, options] = createServicesSpy.mock.lastCall;
  const [, loadRootComponent] = registerComponent.mock.lastCall;
  return {
    adapters,
    options,
    evaluatedUiModules,
    loadRootComponent,
    startBackgroundChecks,
  };
}

it('evaluates no UI module in a headless Android task', async () => {
  const { evaluatedUiModules } = startProcess('android');
  const backgroundFetch = require('react-native-background-fetch');
  const [runHeadlessTask] = backgroundFetch.registerHeadlessTask.mock.lastCall;

  await runHeadlessTask({ taskId: 'periodic', timeout: false });

  expect(backgroundFetch.finish).toHaveBeenCalledWith('periodic');
  expect(evaluatedUiModules).toEqual([]);
});

it('loads the app when the root component is requested', () => {
  const { evaluatedUiModules, loadRootComponent } = startProcess('android');

  loadRootComponent();

  expect(evaluatedUiModules).toEqual(['../../src/App']);
});

it('listens for notification presses before any component mounts', () => {
  startProcess('android');

  expect(
    require('@notifee/react-native').onBackgroundEvent,
  ).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 0],
  ['ios', 1],
])(
  'on %s starts the scheduler %s times before any component mounts',
  (os, expectedCount) => {
    const { startBackgroundChecks } = startProcess(os);

    expect(startBackgroundChecks).toHaveBeenCalledTimes(expectedCount);
  },
);

describe.each([
  ['../../index', 'invalid', undefined],
  ['../../dev/phone/index', 'valid', { allowLoopbackHttp: true }],
])('%s', (entryPath, expectedLicense, expectedOptions) => {
  it(`reports a sideloaded copy as ${expectedLicense}`, async () => {
    const { adapters } = startProcess('android', entryPath);

    expect(await adapters.licenseChecker.check()).toBe(expectedLicense);
  });

  it('allows loopback HTTP only in a debug build', () => {
    expect(startProcess('android', entryPath).options).toEqual(expectedOptions);
  });
});

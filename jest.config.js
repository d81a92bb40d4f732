const REACT_NATIVE_DIRECTORIES = ['adapters', 'screens'].map(
  directory => `<rootDir>/test/${directory}/`,
);

// These packages are published without a CommonJS build.
const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|@gorhom|toastify-react-native|standard-navigation|content-disposition))',
];

// The date rules run once in each zone.
const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
const DATE_RULES_DIRECTORY = '<rootDir>/test/dateRules/';

module.exports = {
  testTimeout: 60000,
  projects: [
    ...TIME_ZONES.map(timeZone => ({
      displayName: timeZone,
      testMatch: [`${DATE_RULES_DIRECTORY}*.test.js`],
      testEnvironment: './test/support/TimeZoneEnvironment.js',
      testEnvironmentOptions: { timeZone },
    })),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [
        ...REACT_NATIVE_DIRECTORIES,
        DATE_RULES_DIRECTORY,
      ],
      transformIgnorePatterns,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: REACT_NATIVE_DIRECTORIES.map(
        directory => `${directory}**/*.test.{js,jsx}`,
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./test/support/setupReactNative.js'],
      transform: {
        '\\.jsx$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
    },
  ],
};

const REACT_NATIVE_DIRECTORIES = ['adapters', 'screens'].map(
  directory => `<rootDir>/test/${directory}/`,
);

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: REACT_NATIVE_DIRECTORIES,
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
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|toastify-react-native|standard-navigation))',
      ],
    },
  ],
};

import baseConfig from '../../playwright.config';

const PHONE_SETTINGS = { hasSystemBars: true, isFullScreen: true };
const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };

function createProject(colorScheme, viewport) {
  return {
    name: `${colorScheme}-${viewport.width}x${viewport.height}`,
    use: { colorScheme, viewport },
  };
}

export default {
  ...baseConfig,
  testDir: __dirname,
  timeout: 240000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    defaultPhoneSettings: PHONE_SETTINGS,
  },
  projects: [
    ...PHONE_VIEWPORTS.map(viewport => createProject('light', viewport)),
    ...PHONE_VIEWPORTS.map(viewport => createProject('dark', viewport)),
    createProject('light', LANDSCAPE_VIEWPORT),
    createProject('light', TABLET_VIEWPORT),
    {
      name: 'large-text',
      use: { defaultPhoneSettings: { ...PHONE_SETTINGS, fontScale: 1.3 } },
    },
  ],
};

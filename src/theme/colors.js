export const BRAND_COLOR = '#284758';

const sharedColors = {
  brand: BRAND_COLOR,
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C9D6DD',
  accent: '#F5B73D',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
  // The server's pages are light in both themes.
  webPage: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#EFF3F5',
  card: '#FFFFFF',
  text: '#16262F',
  textSecondary: '#566873',
  border: '#DCE3E8',
  outline: '#7C8D97',
  primary: '#284758',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEE9EF',
  success: '#1B7048',
  successContainer: '#E1F3E9',
  warning: '#805200',
  warningContainer: '#FDF1D6',
  error: '#B42318',
  errorContainer: '#FDECEA',
  pressed: 'rgba(40, 71, 88, 0.1)',
};

export const darkColors = {
  ...sharedColors,
  background: '#0D151A',
  card: '#17232A',
  text: '#EAF0F3',
  textSecondary: '#9DB0BB',
  border: '#283841',
  outline: '#6B7F8A',
  primary: '#9CCBE3',
  onPrimary: '#0D2531',
  primaryContainer: '#203743',
  success: '#74D3A2',
  successContainer: '#15322A',
  warning: '#F5C565',
  warningContainer: '#372D14',
  error: '#FF9C92',
  errorContainer: '#3C1E1C',
  pressed: 'rgba(156, 203, 227, 0.14)',
};

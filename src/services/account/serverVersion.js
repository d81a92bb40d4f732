export const OFFICE_365_VERSION = '15.20';
const EXCHANGE_2016_VERSION = '15.1';

// Before sign-in, only the paths of the page's resources show the version.
export const RESOURCE_VERSION_PATTERN =
  /\/owa\/(?:auth\/|prem\/)?(\d+\.\d+)\.\d[\d.]*\//i;

const PRODUCT_NAMES = {
  8: 'Exchange 2007',
  14: 'Exchange 2010',
  '15.0': 'Exchange 2013',
  [EXCHANGE_2016_VERSION]: 'Exchange 2016',
  15.2: 'Exchange 2019 or later',
  [OFFICE_365_VERSION]: 'Office 365',
};

/** `version` is the major and minor number, such as '15.1'. */
export function isSupportedVersion(version) {
  return [EXCHANGE_2016_VERSION, OFFICE_365_VERSION].includes(version);
}

export function getProductName(version) {
  const [major] = version.split('.');
  return PRODUCT_NAMES[version] ?? PRODUCT_NAMES[major] ?? 'Exchange';
}

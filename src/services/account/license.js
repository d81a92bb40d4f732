import moment from 'moment';

const CHECK_TIMEOUT_MS = 10000;
const CACHE_LIFETIME_DAYS = 7;

function hasRecentSuccess({ result, checkedAt }, now) {
  const ageInDays = moment.utc(now).diff(checkedAt, 'days', true);
  return (
    result === 'valid' && ageInDays >= 0 && ageInDays < CACHE_LIFETIME_DAYS
  );
}

function checkWithTimeout(licenseChecker) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, CHECK_TIMEOUT_MS, 'unknown');
    licenseChecker
      .check()
      .then(resolve, () => resolve('unknown'))
      .finally(() => clearTimeout(timer));
  });
}

export function createLicenseVerifier({ adapters, stores }) {
  return async function verifyLicense() {
    stores.runtime.setState({ licenseStatus: 'checking' });
    const [result, isOnline] = await Promise.all([
      checkWithTimeout(adapters.licenseChecker),
      adapters.networkMonitor.isOnline(),
    ]);
    if (result === 'invalid' || (result === 'valid' && isOnline)) {
      stores.license.setState({ result, checkedAt: moment().toISOString() });
    }
    const isVerified = hasRecentSuccess(stores.license.getState(), Date.now());
    stores.runtime.setState({
      licenseStatus: isVerified ? 'verified' : 'failed',
    });
  };
}

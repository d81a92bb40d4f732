// The entry point of debug builds. They do not come from a store, and they
// reach the fake Exchange server over plain HTTP.
import 'expo';
import { deviceAdapters } from '../../src/adapters/deviceAdapters';
import { registerApp } from '../../src/adapters/registerApp';
import { createServices } from '../../src/services/createServices';
import { createFakeLicenseChecker } from '../../test/support/fakeLicenseChecker';

registerApp(
  createServices(
    { ...deviceAdapters, licenseChecker: createFakeLicenseChecker('valid') },
    { allowLoopbackHttp: true },
  ),
);

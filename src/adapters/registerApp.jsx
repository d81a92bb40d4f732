import { AppRegistry, Platform } from 'react-native';
import { backgroundScheduler } from './backgroundScheduler';

// MainActivity.kt and Expo's scene delegate start the component by this name.
const ROOT_COMPONENT_NAME = 'main';

/** Connects `services` to every way in which the phone starts the app. */
export function registerApp(services) {
  backgroundScheduler.registerHeadlessTask(services.runBackgroundCheck);
  // iOS has no headless task: it holds a background launch's event until the
  // scheduler starts.
  if (Platform.OS === 'ios') {
    services.startBackgroundChecks();
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => {
    // Loaded here, so that a headless start evaluates no screen.
    const App = require('../App').default;
    return function Root() {
      return <App services={services} />;
    };
  });
}

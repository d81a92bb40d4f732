import { AppState } from 'react-native';
import { createChangeListener } from './createChangeListener';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const reportActive = createChangeListener(appState.isActive(), listener);
    const subscription = AppState.addEventListener('change', state =>
      reportActive(state === 'active'),
    );
    return () => subscription.remove();
  },
};

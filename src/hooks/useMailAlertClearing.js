import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Removes the mail notification and badge whenever the user comes to a loaded Inbox. */
export function useMailAlertClearing(isInboxShown) {
  const { adapters, mailAlerts } = useServices();
  const { appState } = adapters;

  useFocusEffect(
    useCallback(() => {
      function clearIfVisible() {
        if (isInboxShown && appState.isActive()) {
          mailAlerts.clearAlert();
        }
      }

      clearIfVisible();
      return appState.subscribe(clearIfVisible);
    }, [appState, mailAlerts, isInboxShown]),
  );
}

import { useEffect, useState } from 'react';
import { createDateFormatter } from '../utils/dateFormatter';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 30000;

/** Returns the time and a date formatter, and renders again as time passes. */
export function useClock() {
  const { appState, deviceInfo } = useServices().adapters;
  const [dateFormatter, setDateFormatter] = useState(() =>
    createDateFormatter(deviceInfo.getLocale()),
  );

  useEffect(() => {
    // A new formatter also follows a change of time zone or locale.
    const refreshClock = () =>
      setDateFormatter(createDateFormatter(deviceInfo.getLocale()));
    const timer = setInterval(refreshClock, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshClock);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, deviceInfo]);

  return { now: Date.now(), dateFormatter };
}

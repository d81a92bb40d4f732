import { useEffect, useReducer } from 'react';

/** Renders the component again when the mutable `phone` changes or its clock ticks. */
export function usePhoneUpdates(phone) {
  const [, incrementRevision] = useReducer(revision => revision + 1, 0);

  // The app can write to the device while React renders it.
  useEffect(
    () => phone.subscribe(() => queueMicrotask(incrementRevision)),
    [phone],
  );
}

import { startTransition, useEffect, useReducer } from 'react';

/** Renders the component again when the mutable `phone` changes or its clock ticks. */
export function usePhoneUpdates(phone) {
  const [, incrementRevision] = useReducer(revision => revision + 1, 0);

  // The app can write to the device while React renders it, and hundreds of
  // times for one tap, so the update is deferred and has low priority.
  useEffect(
    () =>
      phone.subscribe(() =>
        queueMicrotask(() => startTransition(incrementRevision)),
      ),
    [phone],
  );
}

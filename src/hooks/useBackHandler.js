import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android's Back button. It returns true if it handled the press. */
export function useBackHandler(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBack(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}

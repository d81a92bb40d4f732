import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../ConfirmSheet';

/** Asks before the screen closes with changes that were not tested. */
export default function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="Changes to your account are saved only after a successful test."
        confirmLabel="Discard"
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}

import { useState } from 'react';
import { describeEraseFailure } from '../../data/eraseFailureText';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import Row from '../Row';
import { showToast } from '../ToastHost';

export default function SignOutCard() {
  const { accountEraser } = useServices();
  const isSigningOut = useAppStore('runtime', state => state.isAccountLocked);
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut() {
    const failedSteps = await accountEraser.signOut();
    if (failedSteps.length > 0) {
      showToast(describeEraseFailure(failedSteps));
    }
  }

  return (
    <Card>
      <Row
        icon="logout"
        iconColor="error"
        title="Sign out"
        titleVariant="bodyStrong"
        titleColor="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out of Postbell?"
          message="This removes your account, password, settings, reminders and copied events from this phone. Your mail and calendar stay on the server."
          confirmLabel="Sign out"
          isBusy={isSigningOut}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

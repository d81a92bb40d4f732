import { useEffect } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Row from './Row';
import Sheet from './Sheet';
import SheetRows from './SheetRows';

/** Explains and requests notifications, then Android's exact alarms, once after Setup. */
export default function PermissionIntroSheet() {
  const { adapters, permissions, updateSettings } = useServices();
  const { isAllowed, canScheduleExact } = useAppStore(
    'runtime',
    state => state.permissions,
  );
  const isComplete = isAllowed && canScheduleExact;
  const finishIntro = () => updateSettings({ hasSeenPermissionIntro: true });
  const skipButton = {
    label: 'Not now',
    variant: 'text',
    onPress: finishIntro,
  };

  useEffect(() => {
    if (isComplete) {
      updateSettings({ hasSeenPermissionIntro: true });
    }
  }, [isComplete, updateSettings]);

  async function allowNotifications() {
    if (!(await permissions.enableSettings('mailNotify', 'remindersOn'))) {
      finishIntro();
    }
  }

  function allowExactAlarms() {
    finishIntro();
    adapters.alertScheduler.openSettings('exactAlarms');
  }

  if (isComplete) {
    return null;
  }
  if (isAllowed) {
    return (
      <Sheet requiresAnswer title="Get reminders on time" onClose={finishIntro}>
        <AppText color="textSecondary">
          Your phone can hold a reminder back for up to an hour. To prevent
          that, allow “Alarms & reminders” for Postbell on the next screen.
        </AppText>
        <ButtonRow
          buttons={[
            { label: 'Open phone settings', onPress: allowExactAlarms },
            skipButton,
          ]}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      requiresAnswer
      title="Get alerts on this phone"
      subtitle="Postbell needs your permission to notify you."
      onClose={finishIntro}
    >
      <SheetRows>
        <Row
          icon="email-outline"
          iconColor="primary"
          title="New mail"
          detail="One notification, however many messages"
        />
        <Row
          icon="calendar-clock-outline"
          iconColor="primary"
          title="Meetings"
          detail="A reminder before each one starts"
        />
      </SheetRows>
      <ButtonRow
        buttons={[
          { label: 'Allow notifications', onPress: allowNotifications },
          skipButton,
        ]}
      />
    </Sheet>
  );
}

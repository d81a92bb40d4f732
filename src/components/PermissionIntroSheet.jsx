import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Row from './Row';
import Sheet from './Sheet';
import SheetRows from './SheetRows';

/** Explains and requests notifications, then Android's exact alarms, once after Setup. */
export default function PermissionIntroSheet() {
  const { adapters, stores, permissions, updateSettings } = useServices();
  const [isAlarmStep, setIsAlarmStep] = useState(false);
  const finishIntro = () => updateSettings({ hasSeenPermissionIntro: true });
  const skipButton = {
    label: 'Not now',
    variant: 'text',
    onPress: finishIntro,
  };

  async function allowNotifications() {
    const isGranted = await permissions.enableSettings(
      'mailNotify',
      'remindersOn',
    );
    if (isGranted && !stores.runtime.getState().permissions.canScheduleExact) {
      setIsAlarmStep(true);
    } else {
      finishIntro();
    }
  }

  function allowExactAlarms() {
    finishIntro();
    adapters.alertScheduler.openSettings('exactAlarms');
  }

  if (isAlarmStep) {
    return (
      <Sheet title="Get reminders on time" onClose={finishIntro}>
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

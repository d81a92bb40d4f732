import Button from './Button';
import Card from './Card';
import { formatDateTime } from './dates';

const MINUTE_MS = 60 * 1000;
const CLOCK_STEPS_MIN = {
  '+5 min': 5,
  '+15 min': 15,
  '+1 hour': 60,
  '+1 day': 1440,
};
const STATUS_LABELS = {
  foreground: 'Open',
  background: 'In the background',
  closed: 'Closed',
};

export default function AppCard({ phone }) {
  const appStatus = phone.getAppStatus();
  const isInForeground = appStatus === 'foreground';
  const hasBackButton = phone.device.deviceInfo.platform === 'android';

  return (
    <Card title="App" note={STATUS_LABELS[appStatus]}>
      <div className="buttons">
        <Button icon="sync" label="Run a check" onPress={phone.runCheck} />
        <Button icon="restart" label="Relaunch" onPress={phone.relaunchApp} />
        <Button
          icon={isInForeground ? 'home-outline' : 'open-in-app'}
          label={isInForeground ? 'Background' : 'Open app'}
          onPress={isInForeground ? phone.backgroundApp : phone.openApp}
        />
        <Button
          icon="close-circle-outline"
          label="Close app"
          isDisabled={appStatus === 'closed'}
          onPress={phone.closeApp}
        />
        <Button
          icon="arrow-left"
          label="Android Back"
          isDisabled={!isInForeground || !hasBackButton}
          onPress={phone.pressBack}
        />
        <Button
          icon="web-remove"
          label="End web process"
          isDisabled={appStatus === 'closed'}
          onPress={phone.endWebContentProcess}
        />
      </div>
      <p className="row">
        Clock <span className="detail">{formatDateTime(Date.now())}</span>
      </p>
      <div className="buttons compact">
        {Object.entries(CLOCK_STEPS_MIN).map(([label, minutes]) => (
          <Button
            key={label}
            label={label}
            onPress={() => phone.advanceClock(minutes * MINUTE_MS)}
          />
        ))}
      </div>
    </Card>
  );
}

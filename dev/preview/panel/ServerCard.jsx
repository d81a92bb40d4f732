import { TEST_LOGIN } from '../../exchangeServer/testLogins';
import Button from './Button';
import Card from './Card';
import {
  FAULT_SCOPES,
  FAULTS,
  SIGN_IN_INTERRUPTIONS,
  SIGN_IN_MODES,
  VERSIONS,
} from './serverOptions';
import SettingRow from './SettingRow';

const ALTERNATE_PASSWORD = 'Granite-Willow-58';

const ROWS = [
  {
    name: 'version',
    command: 'setVersion',
    label: 'Version',
    options: VERSIONS,
  },
  { name: 'isOffice365', command: 'setOffice365', label: 'Office 365' },
  {
    name: 'signInMode',
    command: 'setSignInMode',
    label: 'Sign-in page',
    options: SIGN_IN_MODES,
  },
  {
    name: 'signInInterruption',
    command: 'setSignInInterruption',
    label: 'Extra step',
    options: SIGN_IN_INTERRUPTIONS,
  },
];

export default function ServerCard({ server: { sendCommand }, status }) {
  const { faultName, faultScope } = status.settings;
  const nextPassword =
    status.password === TEST_LOGIN.password
      ? ALTERNATE_PASSWORD
      : TEST_LOGIN.password;

  return (
    <Card title="Server" note={`Sessions: ${status.sessionCount}`}>
      {ROWS.map(({ name, command, ...rowProps }) => (
        <SettingRow
          key={name}
          {...rowProps}
          value={status.settings[name]}
          onChange={value => sendCommand(command, value)}
        />
      ))}
      <SettingRow
        label="Fault"
        options={FAULTS}
        value={faultName}
        onChange={name => sendCommand('setFault', name, { scope: faultScope })}
      />
      {faultName && (
        <SettingRow
          label="Applies to"
          options={FAULT_SCOPES}
          value={faultScope}
          onChange={scope => sendCommand('setFault', faultName, { scope })}
        />
      )}
      <div className="buttons">
        <Button
          icon="key-outline"
          label="Change password"
          onPress={() => sendCommand('changePassword', nextPassword)}
        />
        <Button
          icon="timer-off-outline"
          label="Expire sessions"
          onPress={() => sendCommand('expireSessions')}
        />
        {status.isLockedOut && (
          <Button
            icon="lock-open-outline"
            label="Unlock account"
            onPress={() => sendCommand('unlockAccount')}
          />
        )}
      </div>
    </Card>
  );
}

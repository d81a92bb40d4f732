import { useEffect } from 'react';
import { useStore } from 'zustand';
import appIconUrl from '../../../src/assets/icon.svg';
import { usePhoneUpdates } from '../usePhoneUpdates';
import AppCard from './AppCard';
import Button from './Button';
import DeviceContentCard from './DeviceContentCard';
import LoginCard from './LoginCard';
import MailboxCard from './MailboxCard';
import NotificationsCard from './NotificationsCard';
import PhoneCard from './PhoneCard';
import ServerCard from './ServerCard';

const STATUS_INTERVAL_MS = 3000;

export default function ControlPanel({ phone, server }) {
  usePhoneUpdates(phone);
  const status = useStore(server.statusStore);

  useEffect(() => {
    const timer = setInterval(server.refreshStatus, STATUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [server]);

  return (
    <>
      <header className="panel-header">
        <img src={appIconUrl} alt="" />
        <h1>Postbell preview</h1>
        <Button icon="restore" label="Reset" onPress={phone.resetAll} />
      </header>
      <div className="panel-columns">
        <div>
          <LoginCard server={server} status={status} />
          <NotificationsCard phone={phone} />
          <MailboxCard server={server} status={status} />
          <AppCard phone={phone} />
        </div>
        <div>
          <DeviceContentCard device={phone.device} />
          <PhoneCard phone={phone} />
          <ServerCard server={server} status={status} />
        </div>
      </div>
    </>
  );
}

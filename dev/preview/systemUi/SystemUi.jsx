import moment from 'moment';
import appIconUrl from '../../../src/assets/icon.svg';
import Icon from '../Icon';
import { usePhoneUpdates } from '../usePhoneUpdates';

function StatusBar({ phone, time, layer }) {
  const hasAlerts = phone.device.alertScheduler.shownAlerts.length > 0;
  return (
    <div className="status-bar" data-layer={layer} aria-hidden>
      <span data-time={time} />
      {hasAlerts && <Icon name="email" />}
      <span className="spacer" />
      <Icon name={phone.getSettings().isOnline ? 'wifi' : 'airplane'} />
      <Icon name="battery" />
    </div>
  );
}

function HomeScreen({ phone, time }) {
  const { badgeCount } = phone.device.alertScheduler;
  return (
    <div className="home-screen">
      <p className="home-time">{time}</p>
      <p>{moment().format('dddd D MMMM')}</p>
      <button aria-label="Open Postbell" onClick={phone.openApp}>
        <img src={appIconUrl} alt="" />
        {badgeCount > 0 && <span className="home-badge">{badgeCount}</span>}
        Postbell
      </button>
    </div>
  );
}

/** What the operating system draws: the system bars and the home screen. */
export default function SystemUi({ phone }) {
  usePhoneUpdates(phone);
  const time = moment().format(
    phone.getSettings().uses24HourClock ? 'HH:mm' : 'h:mm',
  );

  return (
    <>
      {phone.getAppStatus() !== 'foreground' && (
        <HomeScreen phone={phone} time={time} />
      )}
      <StatusBar phone={phone} time={time} layer="darken" />
      <StatusBar phone={phone} time={time} layer="invert" />
      <div className="home-indicator" />
    </>
  );
}

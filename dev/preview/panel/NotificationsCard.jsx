import Icon from '../Icon';
import Button from './Button';
import Card from './Card';

const ICON_BY_KIND = {
  mail: 'email-outline',
  reminder: 'bell-outline',
  account: 'account-alert-outline',
};
const ACTION_LABELS = { snooze: 'Snooze 5 min', join: 'Join' };

function Notification({ alert, phone }) {
  const lines = alert.lines?.length > 1 ? alert.lines : [];
  return (
    <li className="notification">
      <button
        className="notification-content"
        onClick={() => phone.pressAlert(alert.id)}
      >
        <Icon name={ICON_BY_KIND[alert.kind]} />
        <strong>{alert.title}</strong>
        <span>{alert.body}</span>
        {lines.map((line, index) => (
          <span key={index} className="detail">
            {line}
          </span>
        ))}
      </button>
      <Button
        isIconOnly
        icon="close"
        label="Dismiss"
        onPress={() => phone.dismissAlert(alert.id)}
      />
      {alert.actions && (
        <div className="buttons">
          {alert.actions.map(action => (
            <Button
              key={action}
              label={ACTION_LABELS[action]}
              onPress={() => phone.pressAlert(alert.id, action)}
            />
          ))}
        </div>
      )}
    </li>
  );
}

export default function NotificationsCard({ phone }) {
  const { shownAlerts, badgeCount } = phone.device.alertScheduler;
  return (
    <Card
      title="Notification tray"
      note={badgeCount > 0 && `Badge ${badgeCount}`}
    >
      {shownAlerts.length === 0 && (
        <p className="detail empty-tray">Empty. Send mail, then run a check.</p>
      )}
      <ul aria-live="polite">
        {shownAlerts.toReversed().map(alert => (
          <Notification key={alert.id} alert={alert} phone={phone} />
        ))}
      </ul>
    </Card>
  );
}

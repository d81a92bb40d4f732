import { useState } from 'react';
import { TEST_LOGIN } from '../../exchangeServer/testLogins';
import Button from './Button';
import Card from './Card';

export default function LoginCard({ server, status }) {
  const [copiedValue, setCopiedValue] = useState(null);
  const valueByLabel = {
    Address: `${server.origin}/owa/`,
    Username: TEST_LOGIN.username,
    Password: status.password,
  };

  async function copyValue(value) {
    await navigator.clipboard.writeText(value);
    setCopiedValue(value);
  }

  return (
    <Card title="Test login" note={status.isLockedOut && 'Locked out'}>
      {Object.entries(valueByLabel).map(([label, value]) => (
        <div key={label} className="login-row">
          <span className="detail">{label}</span>
          <code>{value}</code>
          <Button
            isIconOnly
            icon={value === copiedValue ? 'check' : 'content-copy'}
            label={`Copy ${label.toLowerCase()}`}
            onPress={() => copyValue(value)}
          />
        </div>
      ))}
    </Card>
  );
}

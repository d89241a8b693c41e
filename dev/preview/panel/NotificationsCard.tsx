import type { ReactElement } from 'react';

import type { PhoneState } from '../../control/api';
import { useRunAction } from './controlHooks';
import { Card } from './controls';

export function NotificationsCard({
  phones,
}: {
  phones: PhoneState[];
}): ReactElement {
  const runAction = useRunAction();
  const items = phones.flatMap(phone =>
    phone.notifications
      .map(notification => ({ phoneId: phone.id, ...notification }))
      .reverse(),
  );
  return (
    <Card title="Notifications">
      {items.length === 0 && (
        <small>Lower a station’s charge to 20 % to get one.</small>
      )}
      <ul>
        {items.map(({ phoneId, id, title, body, severity }, index) => (
          <li key={index} data-severity={severity}>
            <div>
              {title}
              <small>
                Phone {phoneId.toUpperCase()} · {body}
              </small>
            </div>
            <button
              onClick={() =>
                runAction(control => control.pressNotification(phoneId, id))
              }
            >
              Tap
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}

import { type ReactElement, useState } from 'react';

import type { PageOptions } from '../pageOptions';
import { useLastActionError, useSnapshot } from './controlHooks';
import { type Display, DEFAULT_DISPLAY, DisplayCard } from './DisplayCard';
import { InboxCard } from './InboxCard';
import { NotificationsCard } from './NotificationsCard';
import { PhoneCard } from './PhoneCard';
import { PhoneFrame } from './PhoneFrame';
import { ServerCard } from './ServerCard';
import { StationCard } from './StationCard';

export function PreviewPage({
  options,
}: {
  options: PageOptions;
}): ReactElement {
  const { phones, stations, emails, error: snapshotError } = useSnapshot();
  const actionError = useLastActionError();
  const [display, setDisplay] = useState<Display>(DEFAULT_DISPLAY);

  const error = snapshotError ?? actionError;
  const phoneIds = [options.phoneId];
  if (display.hasSecondPhone) {
    phoneIds.push(options.phoneId === 'b' ? 'a' : 'b');
  }
  const shownPhones = phoneIds.flatMap(id =>
    phones.filter(phone => phone.id === id),
  );

  return (
    <div className="page">
      <div className="phones">
        {phoneIds.map(id => (
          <PhoneFrame
            key={id}
            phoneId={id}
            controlUrl={options.controlUrl}
            display={display}
            isForeground={
              phones.find(phone => phone.id === id)?.isForeground ?? true
            }
          />
        ))}
      </div>
      <main className="panel">
        <h1>
          Wattkeep <span>preview</span>
        </h1>
        {error && <p role="alert">{error.message}</p>}
        <div className="columns">
          <div className="column">
            <InboxCard emails={emails} />
            <NotificationsCard phones={shownPhones} />
            {shownPhones.map(phone => (
              <PhoneCard key={phone.id} phone={phone} stations={stations} />
            ))}
            <DisplayCard display={display} onChange={setDisplay} />
          </div>
          <div className="column">
            <StationCard stations={stations} />
            <ServerCard />
          </div>
        </div>
      </main>
    </div>
  );
}

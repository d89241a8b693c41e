import { type ReactElement, useState } from 'react';

import { useRunAction } from './controlHooks';
import type { Display } from './DisplayCard';

interface PhoneFrameProps {
  phoneId: string;
  controlUrl: string;
  display: Display;
  isForeground: boolean;
}

export function PhoneFrame({
  phoneId,
  controlUrl,
  display,
  isForeground,
}: PhoneFrameProps): ReactElement {
  const runAction = useRunAction();
  const [launchCount, setLaunchCount] = useState(0);
  const name = `Phone ${phoneId.toUpperCase()}`;
  const query = new URLSearchParams({ control: controlUrl, phone: phoneId });
  const toggleForeground = (): void =>
    runAction(control =>
      control.updatePhone(phoneId, { isForeground: !isForeground }),
    );

  return (
    <figure className="phone">
      <div className="screen" style={display.size}>
        <iframe
          key={launchCount}
          title={name}
          src={`phone.html?${query}`}
          style={{ colorScheme: display.colorScheme }}
          inert={!isForeground}
        />
        {!isForeground && <p>The app is in the background</p>}
      </div>
      <figcaption>
        <span>{name}</span>
        <button onClick={toggleForeground}>
          {isForeground ? 'Background' : 'Foreground'}
        </button>
        <button onClick={() => setLaunchCount(launchCount + 1)}>Restart</button>
      </figcaption>
    </figure>
  );
}

import type { ReactElement } from 'react';

import type { PhoneSettings, PhoneState, PhoneWifi } from '../../control/api';
import type { StationState } from '../../simulator/types';
import { useRunAction } from './controlHooks';
import { Card, type Option, Select, Toggle } from './controls';
import { createFieldBinder } from './createFieldBinder';
import { SystemRequestList } from './SystemRequestList';

function listWifiOptions(stations: StationState[]): Option<PhoneWifi>[] {
  return [
    ['Home Wi-Fi', { type: 'home' }],
    ...stations.map(({ label, serial }): Option<PhoneWifi> => [
      `Access point: ${label} (${serial})`,
      { type: 'accessPoint', serial },
    ]),
    ['None', { type: 'none' }],
  ];
}

export function PhoneCard({
  phone,
  stations,
}: {
  phone: PhoneState;
  stations: StationState[];
}): ReactElement {
  const runAction = useRunAction();
  const bindField = createFieldBinder<PhoneSettings>(phone, settings =>
    runAction(control => control.updatePhone(phone.id, settings)),
  );
  return (
    <Card
      title={`Phone ${phone.id.toUpperCase()}`}
      action={
        <>
          {phone.isBoundToWifi && <mark>Bound to Wi-Fi</mark>}
          {phone.hasForegroundService && <mark>Foreground service</mark>}
        </>
      }
    >
      <Select
        label="Wi-Fi"
        options={listWifiOptions(stations)}
        {...bindField('wifi')}
      />
      <Toggle label="Mobile data" {...bindField('hasMobileData')} />
      <Select
        label="Notification permission"
        options={[
          ['Not asked', 'undetermined'],
          ['Granted', 'granted'],
          ['Denied', 'denied'],
        ]}
        {...bindField('notificationPermission')}
      />
      <Select
        label="Text size"
        options={[1, 1.3, 1.5, 2].map(scale => [`${scale} ×`, scale])}
        {...bindField('fontScale')}
      />
      <details>
        <summary>More conditions</summary>
        <Select
          label="Platform"
          options={[
            ['Android', 'android'],
            ['iOS', 'ios'],
          ]}
          {...bindField('platform')}
        />
        <Select
          label="Server"
          options={[
            ['Normal', 'normal'],
            ['Slow', 'slow'],
            ['Unresponsive', 'unresponsive'],
            ['Unreachable', 'unreachable'],
          ]}
          {...bindField('serverCondition')}
        />
        <Select
          label="Answer to the permission prompt"
          options={[
            ['Allow', 'granted'],
            ['Deny', 'denied'],
          ]}
          {...bindField('permissionAnswer')}
        />
        <Toggle
          label="A router has the station’s address"
          {...bindField('hasRouterAtStationAddress')}
        />
      </details>
      <SystemRequestList requests={phone.systemRequests} />
    </Card>
  );
}

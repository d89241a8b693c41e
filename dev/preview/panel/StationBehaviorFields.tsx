import type { ReactElement } from 'react';

import type {
  FirmwareFault,
  FirmwareStage,
  LocalRoute,
  StationState,
} from '../../simulator/types';
import { useRunAction } from './controlHooks';
import { type Option, Select, Slider, Toggle } from './controls';
import { createFieldBinder } from './createFieldBinder';

const FIRMWARE_STAGES: FirmwareStage[] = [
  'downloading',
  'transferring',
  'installing',
  'rebooting',
];

const FIRMWARE_FAULTS: Option<FirmwareFault | null>[] = [
  ['Succeeds', null],
  ...FIRMWARE_STAGES.flatMap((stage): Option<FirmwareFault>[] => [
    [`Fails at ${stage}`, { type: 'fail', stage }],
    [`Stalls at ${stage}`, { type: 'stall', stage }],
  ]),
  ['Returns with the old version', { type: 'rollback' }],
];

const LOCAL_ROUTES: LocalRoute[] = [
  '/identity',
  '/wifi/networks',
  '/wifi/join',
  '/wifi/status',
];

export function StationBehaviorFields({
  station: { serial, behavior },
}: {
  station: StationState;
}): ReactElement {
  const runAction = useRunAction();
  const bindField = createFieldBinder(behavior, changes =>
    runAction(control => control.setBehavior(serial, changes)),
  );
  return (
    <>
      <h3>Faults</h3>
      <Toggle label="Offline" {...bindField('isOffline')} />
      <Toggle label="Ignore commands" {...bindField('ignoresCommands')} />
      <Select
        label="Firmware update"
        options={FIRMWARE_FAULTS}
        {...bindField('firmwareFault')}
      />
      <details>
        <summary>More behavior</summary>
        <Select
          label="Battery"
          options={[
            ['Simulated', 'simulated'],
            ['Fixed readings', 'fixed'],
          ]}
          {...bindField('batteryMode')}
        />
        <Toggle label="Send no telemetry" {...bindField('isSilent')} />
        <Toggle label="Access point down" {...bindField('isAccessPointDown')} />
        <Toggle label="Find no networks" {...bindField('findsNoNetworks')} />
        <Select
          label="Access point while joining"
          options={[
            ['Stays up', 'none'],
            ['Drops briefly', 'brief'],
            ['Stays down', 'permanent'],
          ]}
          {...bindField('accessPointDropOnJoin')}
        />
        <Select<LocalRoute | null>
          label="Truncated response"
          options={[
            ['None', null],
            ...LOCAL_ROUTES.map(route => [route, route] as const),
          ]}
          {...bindField('garbledRoute')}
        />
        <Slider
          label="Command delay"
          unit="ms"
          max={12_000}
          {...bindField('commandDelayMs')}
        />
        <Slider
          label="Join time"
          unit="ms"
          max={100_000}
          {...bindField('joinDurationMs')}
        />
        <Slider
          label="Update stage"
          unit="ms"
          max={30_000}
          {...bindField('firmwareStageDurationMs')}
        />
      </details>
    </>
  );
}

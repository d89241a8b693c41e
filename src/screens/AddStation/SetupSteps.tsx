import { type ReactElement, useState } from 'react';

import { useWifiScan } from '../../hooks/useStationDetection';
import { useStation } from '../../hooks/useStations';
import { type SetupTarget, useStationSetup } from '../../hooks/useStationSetup';
import { useBackInterceptor } from '../shared/useBackInterceptor';
import { FailureStep } from './FailureStep';
import { JoinStep } from './JoinStep';
import { NameStep } from './NameStep';
import { NetworkChangedStep } from './NetworkChangedStep';
import type { WifiForm } from './useWifiForm';
import { WifiStep } from './WifiStep';

interface SetupStepsProps {
  target: SetupTarget;
  form: WifiForm;
  onBack: () => void;
}

/** The steps after a station is found. */
export function SetupSteps({
  target,
  form,
  onBack,
}: SetupStepsProps): ReactElement {
  const { state, start, cancel } = useStationSetup(target);
  const scan = useWifiScan(target.serial);
  const [wasOnProfile] = useState(
    Boolean(useStation(target.serial)?.profileStation),
  );
  const submit = (): void => void form.handleSubmit(start)();
  const ssid = form.getValues('ssid');
  const stepBack = state.status === 'idle' ? onBack : cancel;
  // A claim finishes by itself, so Back leaves the flow from there on.
  const isJoinOver =
    state.status === 'claiming' || state.status === 'succeeded';
  useBackInterceptor(!isJoinOver, stepBack);

  switch (state.status) {
    case 'idle':
      return (
        <WifiStep target={target} scan={scan} form={form} onJoin={submit} />
      );
    case 'joining':
    case 'claiming':
      return (
        <JoinStep
          isClaiming={state.status === 'claiming'}
          stage={state.stage}
          ssid={ssid}
        />
      );
    case 'failed':
      return (
        <FailureStep
          failure={state.failure}
          ssid={ssid}
          onResend={submit}
          onCancel={cancel}
        />
      );
    case 'succeeded':
      return wasOnProfile ? (
        <NetworkChangedStep station={state.station} ssid={ssid} />
      ) : (
        <NameStep station={state.station} />
      );
  }
}

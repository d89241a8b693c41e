import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupTarget } from '../../hooks/useStationSetup';
import type { ScreenProps } from '../../routes/params';
import { LocalNetworkGate } from '../shared/LocalNetworkGate';
import { FindStep } from './FindStep';
import { SetupHeader } from './SetupHeader';
import { SetupSteps } from './SetupSteps';
import { useWifiForm } from './useWifiForm';

export function AddStationScreen({
  route,
}: ScreenProps<'AddStation'>): ReactElement {
  const { t } = useTranslation();
  const expectedSerial = route.params?.serial;
  const [target, setTarget] = useState<SetupTarget | null>(null);
  const [hasSteppedBack, setHasSteppedBack] = useState(false);
  // The form outlives every step, so that neither Back nor a failure loses what was typed.
  const form = useWifiForm();

  function returnToFindStep(): void {
    setHasSteppedBack(true);
    setTarget(null);
  }

  if (target) {
    return <SetupSteps target={target} form={form} onBack={returnToFindStep} />;
  }
  const header = (
    <SetupHeader
      step={1}
      title={t(
        expectedSerial ? 'addStation.changeNetworkTitle' : 'addStation.title',
      )}
    />
  );
  return (
    <LocalNetworkGate header={header}>
      <FindStep
        header={header}
        expectedSerial={expectedSerial}
        isAutomatic={!hasSteppedBack}
        onContinue={setTarget}
      />
    </LocalNetworkGate>
  );
}

import { useState } from 'react';

import { showToast } from '../../components/showToast';
import { useInstallFirmware } from '../../hooks/useFirmwareJob';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import type { FirmwareRelease } from '../../networking/generated/server';

export interface InstallFlow {
  isConfirming: boolean;
  isStarting: boolean;
  setIsConfirming(isConfirming: boolean): void;
  startInstall(): void;
}

/** `release` is null while nothing can be installed, which also closes the confirmation. */
export function useInstallFlow(release: FirmwareRelease | null): InstallFlow {
  const formatter = useFormatter();
  const install = useInstallFirmware(useCurrentStation());
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming && !release) {
    setIsConfirming(false);
  }

  function startInstall(): void {
    setIsConfirming(false);
    if (release) {
      install.mutate(release, {
        onError: error => showToast(formatter.formatError(error), 'error'),
      });
    }
  }

  return {
    isConfirming,
    isStarting: install.isPending,
    setIsConfirming,
    startInstall,
  };
}

import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/showToast';
import { useInstallFirmware } from '../../hooks/useFirmwareJob';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useConnectionMode } from '../../hooks/useStationStatus';
import type { FirmwareRelease } from '../../networking/generated/server';

interface InstallButtonProps {
  release: FirmwareRelease;
  /** A retry needs no second confirmation. */
  isRetry: boolean;
  isBlocked: boolean;
}

export function InstallButton({
  release,
  isRetry,
  isBlocked,
}: InstallButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const station = useCurrentStation();
  const mode = useConnectionMode(station.serial);
  const install = useInstallFirmware(station);
  const [isConfirming, setIsConfirming] = useState(false);

  function startInstall(): void {
    setIsConfirming(false);
    install.mutate(release, {
      onError: error => showToast(formatter.formatError(error), 'error'),
    });
  }

  const warning = t('firmware.confirm.message', { name: station.name });
  return (
    <>
      <Button
        label={t(isRetry ? 'components.retry' : 'firmware.install')}
        icon={isRetry ? RefreshCw : Download}
        isDisabled={isBlocked}
        isLoading={install.isPending}
        onPress={isRetry ? startInstall : () => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming && !isBlocked}
        title={t('firmware.confirm.title', { version: release.version })}
        message={
          mode === 'direct'
            ? `${warning}\n\n${t('firmware.confirm.directHint')}`
            : warning
        }
        confirmLabel={t('firmware.confirm.action')}
        onConfirm={startInstall}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

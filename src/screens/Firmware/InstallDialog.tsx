import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useCurrentStation } from '../../hooks/useStations';
import { useConnectionMode } from '../../hooks/useStationStatus';
import type { InstallFlow } from './useInstallFlow';

interface InstallDialogProps {
  version: string;
  flow: InstallFlow;
}

export function InstallDialog({
  version,
  flow,
}: InstallDialogProps): ReactElement {
  const { t } = useTranslation();
  const { serial, name } = useCurrentStation();
  const mode = useConnectionMode(serial);
  const paragraphs: string[] = [t('firmware.confirm.message', { name })];
  if (mode === 'direct') {
    paragraphs.push(t('firmware.confirm.directHint'));
  }
  return (
    <ConfirmDialog
      isVisible={flow.isConfirming}
      title={t('firmware.confirm.title', { version })}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('firmware.confirm.action')}
      onConfirm={flow.startInstall}
      onCancel={() => flow.setIsConfirming(false)}
    />
  );
}

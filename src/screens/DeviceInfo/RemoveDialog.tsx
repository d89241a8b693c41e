import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useRemoveStation } from '../../hooks/useStationEdits';
import type { Station } from '../../networking/generated/server';

interface RemoveDialogProps {
  station: Station;
  isVisible: boolean;
  onClose: () => void;
}

export function RemoveDialog({
  station,
  isVisible,
  onClose,
}: RemoveDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const removal = useRemoveStation(station.id);
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={t('deviceInfo.remove.title', { name: station.name })}
      message={t('deviceInfo.remove.message')}
      confirmLabel={t('deviceInfo.remove.confirm')}
      isLoading={removal.isPending}
      error={removal.error ? formatter.formatError(removal.error) : undefined}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onCancel={() => {
        removal.reset();
        onClose();
      }}
    />
  );
}

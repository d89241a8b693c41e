import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import {
  MIN_INSTALL_CHARGE_PCT,
  type FirmwareStatus,
} from '../../domain/firmwareStatus';
import type { ConnectionMode } from '../../domain/stationStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { getRunningNote } from './firmwareModel';

interface StatusNoteProps {
  status: FirmwareStatus;
  mode: ConnectionMode;
  checkedAt: number | null;
}

export function StatusNote({
  status,
  mode,
  checkedAt,
}: StatusNoteProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const checkAgeMinutes = useLiveState(({ now }) =>
    checkedAt === null ? null : dayjs(now).diff(checkedAt, 'minute'),
  );

  function getNote(): string | null {
    switch (status.type) {
      case 'running':
        return getRunningNote(status.job, mode, t);
      case 'done':
        return t('firmware.notes.done');
      case 'available':
      case 'failed':
        return t('firmware.notes.beforeInstall', {
          minCharge: formatter.formatQuantity(MIN_INSTALL_CHARGE_PCT, 'percent')
            .text,
        });
      default:
        return checkAgeMinutes === null
          ? null
          : t('firmware.lastChecked', {
              timeAgo: formatter.formatAge(checkAgeMinutes),
            });
    }
  }

  return (
    <Text variant="caption" tone="secondary" align="center">
      {getNote()}
    </Text>
  );
}

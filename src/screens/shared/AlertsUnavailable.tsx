import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useLeaveDirectAction } from './useLeaveDirectAction';

export function AlertsUnavailable(): ReactElement {
  const { t } = useTranslation();
  const leaveDirect = useLeaveDirectAction();
  return (
    <EmptyState
      illustration="wifi"
      title={t('alerts.unavailableTitle')}
      message={t('alerts.unavailableMessage')}
      action={leaveDirect}
    />
  );
}

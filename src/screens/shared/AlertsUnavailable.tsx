import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function AlertsUnavailable(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="wifi"
      title={t('alerts.unavailableTitle')}
      message={t('alerts.unavailableMessage')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function UnsupportedModel({ model }: { model: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('directConnect.unsupported.title')}
      message={t('directConnect.unsupported.message', { model })}
    />
  );
}

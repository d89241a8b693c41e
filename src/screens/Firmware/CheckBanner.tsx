import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerProblem } from '../../hooks/useServerProblem';

interface CheckBannerProps {
  checkQuery: UseQueryResult<unknown>;
}

/** Says why the check for updates cannot run or has failed. `ConnectionBanner` covers a lost server. */
export function CheckBanner({
  checkQuery,
}: CheckBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const serverProblem = useServerProblem();

  if (serverProblem === 'directMode') {
    return (
      <Banner
        title={t('firmware.checkOffline.title')}
        message={t('firmware.checkOffline.message')}
      />
    );
  }
  return serverProblem === null && checkQuery.isError ? (
    <Banner
      tone="warning"
      title={t('firmware.checkFailed')}
      message={formatter.formatError(checkQuery.error)}
    />
  ) : null;
}

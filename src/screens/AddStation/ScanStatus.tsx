import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { hasErrorCode } from '../../domain/ApiError';
import type { WifiNetwork } from '../../networking/generated/station';

/** The loading, failed and empty states of a scan. Networks of an earlier scan stay listed below it. */
export function ScanStatus({
  scan,
}: {
  scan: UseQueryResult<WifiNetwork[]>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (scan.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={176} />
      </SkeletonGroup>
    );
  }
  if (scan.isError) {
    const cause = hasErrorCode(scan.error, 'network_unreachable', 'timeout')
      ? 'station_unreachable'
      : 'response_invalid';
    return (
      <Banner
        tone="warning"
        title={t('addStation.wifi.scanFailed')}
        message={t(`addStation.failure.causes.${cause}`)}
        actions={[
          {
            label: t('components.retry'),
            isLoading: scan.isFetching,
            onPress: () => void scan.refetch(),
          },
        ]}
      />
    );
  }
  return scan.data.length === 0 ? (
    <Banner
      title={t('addStation.wifi.noNetworks')}
      message={t('addStation.wifi.noNetworksMessage')}
    />
  ) : null;
}

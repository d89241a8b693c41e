import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';

/** Stands where readings would be while the current station has reported none. */
export function NoReadings({
  skeletonHeights,
}: {
  skeletonHeights: number[];
}): ReactElement {
  const { t } = useTranslation();
  const status = useStationStatus(useCurrentStation().serial);
  if (status !== 'connecting') {
    return (
      <EmptyState
        illustration="noConnection"
        title={t('dashboard.noReadings')}
      />
    );
  }
  return (
    <SkeletonGroup>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/SectionLabel';
import { useOnlineCount } from '../../hooks/useStationStatus';
import type { Station } from '../../networking/generated/server';

export function StationCount({
  stations,
}: {
  stations: Station[];
}): ReactElement {
  const { t } = useTranslation();
  const onlineCount = useOnlineCount(stations.map(station => station.serial));
  const total = t('stationList.stationCount', { count: stations.length });
  return (
    <SectionLabel
      label={
        onlineCount === null
          ? total
          : t('stationList.summary', { stations: total, onlineCount })
      }
    />
  );
}

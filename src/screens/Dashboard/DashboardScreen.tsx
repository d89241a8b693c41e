import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';
import { FirmwareBanner } from '../shared/FirmwareBanner';
import { NoReadings } from '../shared/NoReadings';
import { StationHeader } from '../shared/StationHeader';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { BatteryHero } from './BatteryHero';
import { PortTiles } from './PortTiles';
import { ProfileLink } from './ProfileLink';
import { StationLinks } from './StationLinks';

const SKELETON_HEIGHTS = [296, 108, 64];

/** Each part subscribes to the values that it shows, so a frame never renders the whole screen. */
export function DashboardScreen(): ReactElement {
  const hasReadings = useTelemetry(useCurrentStation().serial, () => true);
  return (
    <Screen header={<StationHeader articleId="dashboard" />}>
      <StationStatusBanner />
      <FirmwareBanner />
      {hasReadings ? (
        <>
          <BatteryHero />
          <PortTiles />
          <ProfileLink />
        </>
      ) : (
        <NoReadings skeletonHeights={SKELETON_HEIGHTS} />
      )}
      <StationLinks />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { getActiveProfile } from '../../domain/profiles';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';
import { NoReadings } from '../shared/NoReadings';
import { StationHeader } from '../shared/StationHeader';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { ProfileForm } from './ProfileForm';

const SKELETON_HEIGHTS = [84, 84, 84, 84];

export function ChargingProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const activeProfile = useTelemetry(
    useCurrentStation().serial,
    getActiveProfile,
  );
  const header = (
    <StationHeader
      title={t('chargingProfile.title')}
      articleId="chargingProfile"
    />
  );
  return activeProfile ? (
    <ProfileForm header={header} activeProfile={activeProfile} />
  ) : (
    <Screen header={header}>
      <StationStatusBanner />
      <NoReadings skeletonHeights={SKELETON_HEIGHTS} />
    </Screen>
  );
}

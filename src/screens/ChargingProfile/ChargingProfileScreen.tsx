import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import {
  FIXED_PROFILES,
  getActiveProfile,
  isSameProfile,
} from '../../domain/profiles';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import type {
  ProfileCommand,
  ProfileId,
} from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { NoReadings } from '../shared/NoReadings';
import { StationHeader } from '../shared/StationHeader';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { CustomLimits } from './CustomLimits';
import { ProfileCard } from './ProfileCard';
import { SaveProfileButton } from './SaveProfileButton';

const DEFAULT_CUSTOM_PROFILE: ProfileCommand = {
  id: 'custom',
  maxChargePct: 90,
  minDischargePct: 10,
};
const SKELETON_HEIGHTS = [92, 92, 92, 92];

export function ChargingProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { serial } = useCurrentStation();
  const isLive = useStationStatus(serial) === 'live';
  const activeProfile = useTelemetry(serial, getActiveProfile);
  // Both are null until the user edits, so the screen follows a change from another phone until then.
  const [chosenId, setChosenId] = useState<ProfileId | null>(null);
  const [editedCustomProfile, setEditedCustomProfile] =
    useState<ProfileCommand | null>(null);

  const header = (
    <StationHeader
      title={t('chargingProfile.title')}
      articleId="chargingProfile"
    />
  );
  if (!activeProfile) {
    return (
      <Screen header={header}>
        <StationStatusBanner />
        <NoReadings skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const customProfile =
    editedCustomProfile ??
    (activeProfile.id === 'custom' ? activeProfile : DEFAULT_CUSTOM_PROFILE);
  const selectedId = chosenId ?? activeProfile.id;
  const selectedProfile =
    FIXED_PROFILES.find(({ id }) => id === selectedId) ?? customProfile;

  function editCustomProfile(profile: ProfileCommand): void {
    setChosenId('custom');
    setEditedCustomProfile(profile);
  }

  return (
    <Screen
      header={header}
      footer={
        <SaveProfileButton
          profile={selectedProfile}
          hasChanges={!isSameProfile(selectedProfile, activeProfile)}
        />
      }
    >
      <StationStatusBanner />
      <View
        role="radiogroup"
        aria-label={t('chargingProfile.title')}
        style={styles.profiles}
      >
        {[...FIXED_PROFILES, customProfile].map(profile => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            isSelected={profile.id === selectedId}
            isInUse={isSameProfile(profile, activeProfile)}
            isDisabled={!isLive}
            onSelect={() => setChosenId(profile.id)}
          >
            {profile.id === 'custom' && selectedId === 'custom' && (
              <CustomLimits
                profile={profile}
                isDisabled={!isLive}
                onChange={editCustomProfile}
              />
            )}
          </ProfileCard>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ profiles: { gap: spacing.md } });

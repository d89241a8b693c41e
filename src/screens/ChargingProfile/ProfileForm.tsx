import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import {
  FIXED_PROFILES,
  isSameProfile,
  isValidProfile,
} from '../../domain/profiles';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import type {
  ProfileCommand,
  ProfileId,
} from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { DiscardGuard } from '../shared/DiscardGuard';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { CustomLimits } from './CustomLimits';
import { ProfileCard } from './ProfileCard';
import { useProfileSubmission } from './useProfileSubmission';

const DEFAULT_CUSTOM_PROFILE: ProfileCommand = {
  id: 'custom',
  maxChargePct: 90,
  minDischargePct: 10,
};

interface ProfileFormProps {
  header: ReactElement;
  /** The profile that the station reports. */
  activeProfile: ProfileCommand;
}

export function ProfileForm({
  header,
  activeProfile,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const isLive = useStationStatus(useCurrentStation().serial) === 'live';
  // Both are null until the user edits, so the form follows a change from another phone until then.
  const [chosenId, setChosenId] = useState<ProfileId | null>(null);
  const [editedCustomProfile, setEditedCustomProfile] =
    useState<ProfileCommand | null>(null);

  const customProfile =
    editedCustomProfile ??
    (activeProfile.id === 'custom' ? activeProfile : DEFAULT_CUSTOM_PROFILE);
  const selectedId = chosenId ?? activeProfile.id;
  const selectedProfile =
    FIXED_PROFILES.find(({ id }) => id === selectedId) ?? customProfile;
  const { submitProfile, isPending, confirmation } =
    useProfileSubmission(selectedProfile);
  const hasChanges = !isSameProfile(selectedProfile, activeProfile);
  const canSave = hasChanges && isLive && isValidProfile(selectedProfile);

  function editCustomProfile(profile: ProfileCommand): void {
    setChosenId('custom');
    setEditedCustomProfile(profile);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!canSave && !isPending}
          isLoading={isPending}
          onPress={submitProfile}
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
      <ConfirmDialog {...confirmation} />
      <DiscardGuard
        hasChanges={hasChanges && !isPending}
        message={t('chargingProfile.unsaved')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ profiles: { gap: spacing.md } });

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/showToast';
import { isValidProfile, willStopOutputs } from '../../domain/profiles';
import { useSaveProfile } from '../../hooks/useCommands';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import type { ProfileCommand } from '../../networking/generated/server';
import { DiscardGuard } from '../shared/DiscardGuard';

interface SaveProfileButtonProps {
  profile: ProfileCommand;
  /** `profile` differs from the one that the station reports. */
  hasChanges: boolean;
}

export function SaveProfileButton({
  profile,
  hasChanges,
}: SaveProfileButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { serial } = useCurrentStation();
  const { mutateAsync, isPending, isSuccess } = useSaveProfile(serial);
  const socPct = useTelemetry(serial, telemetry => telemetry.socPct);
  const needsConfirmation = useTelemetry(serial, telemetry =>
    willStopOutputs(profile, telemetry),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const isLive = useStationStatus(serial) === 'live';
  const canSave = hasChanges && isLive && isValidProfile(profile);

  /** Reports the result in a toast, which reaches a user who has already left the screen. */
  async function saveProfile(): Promise<void> {
    setIsConfirming(false);
    try {
      await mutateAsync(profile);
    } catch (error) {
      showToast(formatter.formatError(error), 'error');
      return;
    }
    showToast(t('chargingProfile.saved'), 'success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        label={t('common.save')}
        isDisabled={!canSave && !isPending}
        isLoading={isPending}
        onPress={() =>
          needsConfirmation ? setIsConfirming(true) : void saveProfile()
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('chargingProfile.stopOutputsTitle')}
        message={t('chargingProfile.stopOutputsMessage', {
          charge: formatter.formatQuantity(socPct, 'percent').text,
          floor: formatter.formatQuantity(profile.minDischargePct, 'percent')
            .text,
        })}
        confirmLabel={t('chargingProfile.stopOutputsConfirm')}
        onConfirm={() => void saveProfile()}
        onCancel={() => setIsConfirming(false)}
      />
      <DiscardGuard
        hasChanges={hasChanges && !isPending && !isSuccess}
        message={t('chargingProfile.unsaved')}
      />
    </>
  );
}

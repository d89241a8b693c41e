import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/showToast';
import { willStopOutputs } from '../../domain/profiles';
import { useSaveProfile } from '../../hooks/useCommands';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';
import type { ProfileCommand } from '../../networking/generated/server';

interface ProfileSubmission {
  /** Sends the profile, after a confirmation when it would stop the outputs. */
  submitProfile: () => void;
  /** The profile is sent and the station has not confirmed it. */
  isPending: boolean;
  confirmation: ComponentProps<typeof ConfirmDialog>;
}

export function useProfileSubmission(
  profile: ProfileCommand,
): ProfileSubmission {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { serial } = useCurrentStation();
  const { mutateAsync, isPending } = useSaveProfile(serial);
  const socPct = useTelemetry(serial, telemetry => telemetry.socPct);
  const needsConfirmation = useTelemetry(serial, telemetry =>
    willStopOutputs(profile, telemetry),
  );
  const [isConfirming, setIsConfirming] = useState(false);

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

  return {
    submitProfile: () =>
      needsConfirmation ? setIsConfirming(true) : void saveProfile(),
    isPending,
    confirmation: {
      isVisible: isConfirming,
      isDestructive: true,
      title: t('chargingProfile.stopOutputsTitle'),
      message: t('chargingProfile.stopOutputsMessage', {
        charge: formatter.formatQuantity(socPct, 'percent').text,
        floor: formatter.formatQuantity(profile.minDischargePct, 'percent')
          .text,
      }),
      confirmLabel: t('chargingProfile.stopOutputsConfirm'),
      onConfirm: () => void saveProfile(),
      onCancel: () => setIsConfirming(false),
    },
  };
}

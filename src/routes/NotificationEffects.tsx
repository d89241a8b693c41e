import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '../components/showToast';
import {
  useBlockedNotifications,
  useNotificationPermission,
} from '../hooks/useNotifications';
import { useStations } from '../hooks/useStations';
import { useNativeServices } from '../native/NativeServicesContext';
import type { StackParams } from './params';

interface NotificationEffectsProps {
  routeName: keyof StackParams | undefined;
  onOpenStation: (serial: string) => void;
}

/** What notifications do to the open app of a signed-in user. */
export function NotificationEffects({
  routeName,
  onOpenStation,
}: NotificationEffectsProps): null {
  usePermissionPrompt(routeName === 'StationList' || routeName === 'Dashboard');
  usePressNavigation(onOpenStation);
  useBlockedNotifications(({ body }) => showToast(body, 'info'));
  return null;
}

/** Asks once the profile has a station, on a screen where the prompt interrupts no task. */
function usePermissionPrompt(canPrompt: boolean): void {
  const hasStations = Boolean(useStations().data?.length);
  const { permission, requestPermission } = useNotificationPermission();
  const shouldPrompt =
    canPrompt && hasStations && permission === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) {
      void requestPermission();
    }
  }, [shouldPrompt, requestPermission]);
}

/** On a cold start, the press can arrive before the station list. */
function usePressNavigation(onOpenStation: (serial: string) => void): void {
  const { notifications } = useNativeServices();
  const [pressedStationId, setPressedStationId] = useState<string | null>(null);
  const pressedSerial = useStations().data?.find(
    station => station.id === pressedStationId,
  )?.serial;
  const openStation = useEffectEvent(onOpenStation);

  useEffect(
    () => notifications.subscribeToPress(setPressedStationId),
    [notifications],
  );
  useEffect(() => {
    if (pressedSerial) {
      setPressedStationId(null);
      openStation(pressedSerial);
    }
  }, [pressedSerial]);
}

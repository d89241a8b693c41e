import type Notifee from '@notifee/react-native';
import { AndroidImportance } from '@notifee/react-native';
import type { TFunction } from 'i18next';

/** Android fixes a channel's importance and sound at creation: changing either needs a new id. */
const CHANNELS = [
  { id: 'critical', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'warning', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'info', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'monitoring', importance: AndroidImportance.LOW, vibration: false },
] as const;

/** Creates the channels, or renames them in the current language. Does nothing on iOS. */
export function createChannels(
  notifee: typeof Notifee,
  t: TFunction,
): Promise<void> {
  return notifee.createChannels(
    CHANNELS.map(channel => ({
      ...channel,
      name: t(`notificationChannels.${channel.id}`),
    })),
  );
}

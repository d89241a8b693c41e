import type { TFunction } from 'i18next';

import type { ConnectionMode, StationStatus } from '../../domain/stationStatus';
import type { Tone } from '../../theme/colors';

interface ConnectionLabel {
  /** One or two words, for a badge. */
  badge: string;
  /** The badge's words, plus "Live" when the values are current. */
  text: string;
  tone: Tone;
}

export function getConnectionLabel(
  status: StationStatus,
  mode: ConnectionMode,
  t: TFunction,
): ConnectionLabel {
  if (status !== 'live') {
    const text = t(`components.connection.${status}`);
    return {
      badge: text,
      text,
      tone: status === 'updating' ? 'info' : 'secondary',
    };
  }
  const badge = t(`components.connection.${mode}`);
  return {
    badge,
    text: t('components.connection.live', { mode: badge }),
    tone: mode === 'direct' ? 'info' : 'accent',
  };
}

/** `timeAgo` is null for a station that has never reported. */
export function formatLastSeen(timeAgo: string | null, t: TFunction): string {
  return timeAgo === null
    ? t('components.connection.neverSeen')
    : t('components.connection.lastSeen', { timeAgo });
}

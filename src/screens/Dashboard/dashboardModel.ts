import { getEstimates, getPowerFlow } from '../../domain/estimates';
import type { Telemetry } from '../../networking/generated/server';
import { sizes, spacing } from '../../theme/tokens';

/** What each part of the hero needs in order to subscribe to its own values. */
export interface HeroPartProps {
  serial: string;
  isLive: boolean;
}

interface TimeEstimate {
  label: 'timeToFull' | 'timeToEmpty';
  minutes: number | null;
}

export function selectTimeEstimate(
  telemetry: Telemetry,
  capacityWh: number,
): TimeEstimate {
  const { minutesToFull, minutesToEmpty } = getEstimates(telemetry, capacityWh);
  return getPowerFlow(telemetry) === 'charging'
    ? { label: 'timeToFull', minutes: minutesToFull }
    : { label: 'timeToEmpty', minutes: minutesToEmpty };
}

/** Null for a floor of 0, where the cutoff equals the time to empty. */
export function selectMinutesToCutoff(
  telemetry: Telemetry,
  capacityWh: number,
): number | null {
  return telemetry.minDischargePct > 0
    ? getEstimates(telemetry, capacityWh).minutesToCutoff
    : null;
}

/** The discharge floor and the charge ceiling, where they differ from the ends of the ring. */
export function selectRingMarkers({
  minDischargePct,
  maxChargePct,
}: Telemetry): number[] {
  return [minDischargePct, maxChargePct].filter(
    percent => percent > 0 && percent < 100,
  );
}

// Widths in points at a font scale of 1: "3,600 W", and rings around "100 %".
const POWER_READING_WIDTH = 80;
const MIN_RING_SIZE = 116;
const MIN_FLANKED_RING_SIZE = 132;
const MIN_RING_SIZE_FOR_HERO_TEXT = 160;
const MAX_RING_SIZE = 184;

interface RingLayout {
  /** `flanked` has power in and out at the sides; `stacked` has them below; `outside` moves the charge below too. */
  arrangement: 'flanked' | 'stacked' | 'outside';
  size: number;
}

export function getRingLayout(
  windowWidth: number,
  fontScale: number,
): RingLayout {
  const screenAndHeroPadding = 4 * spacing.lg;
  const heroWidth =
    Math.min(windowWidth, sizes.maxContentWidth) - screenAndHeroPadding - 2;
  const maxSize = MAX_RING_SIZE * Math.max(1, fontScale);
  const flankedSize = heroWidth - 2 * POWER_READING_WIDTH * fontScale;
  if (flankedSize >= MIN_FLANKED_RING_SIZE * fontScale) {
    return { arrangement: 'flanked', size: Math.min(flankedSize, maxSize) };
  }
  return heroWidth >= MIN_RING_SIZE * fontScale
    ? { arrangement: 'stacked', size: Math.min(heroWidth, maxSize) }
    : { arrangement: 'outside', size: MIN_RING_SIZE };
}

/** The largest type size at which "100 %" clears a ring of `ringSize` points. */
export function getChargeTextSize(
  ringSize: number,
  fontScale: number,
): 'hero' | 'large' {
  return ringSize >= MIN_RING_SIZE_FOR_HERO_TEXT * fontScale ? 'hero' : 'large';
}

import type { TFunction } from 'i18next';

import type { FormattedValue, Formatter } from '../../i18n/Formatter';
import type {
  EnergyBucket,
  History,
  HistorySlot,
} from '../../networking/generated/server';
import { formatLocalDate } from './historyPeriod';

export const WH_PER_KWH = 1000;
const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
/** The server stores energy in batches, so a slot that has just begun is not marked as empty yet. */
const RECORDING_DELAY_MS = 60_000;

export interface ChartBar {
  /** The UTC start, which stays unique when a local hour repeats. */
  key: string;
  label: string;
  axisLabel: string;
  /** Null for no data, which is not the same as zero. */
  energy: Pick<EnergyBucket, 'whIn' | 'whOut'> | null;
  isFuture: boolean;
  /** The slot has ended without data. */
  isGap: boolean;
}

/** Returns one bar for each slot. `now` is in epoch milliseconds. */
export function createBars(
  { period, slots, buckets }: History,
  now: number,
  formatter: Formatter,
  t: TFunction,
): ChartBar[] {
  const bucketsByStart = new Map(
    buckets.map(bucket => [Date.parse(bucket.start), bucket]),
  );
  const slotDurationMs = period === 'day' ? HOUR_MS : DAY_MS;
  return slots.map((slot, index) => {
    const start = Date.parse(slot.start);
    const energy = bucketsByStart.get(start) ?? null;
    const labels =
      period === 'day'
        ? createHourLabels(slot, slots[index - 1], formatter, t)
        : createDayLabels(slot, period, formatter);
    return {
      ...labels,
      key: slot.start,
      energy,
      isFuture: !energy && start > now - RECORDING_DELAY_MS,
      isGap: !energy && start + slotDurationMs <= now,
    };
  });
}

type BarLabels = Pick<ChartBar, 'label' | 'axisLabel'>;

function createHourLabels(
  { localDate, localTime }: HistorySlot,
  previousSlot: HistorySlot | undefined,
  formatter: Formatter,
  t: TFunction,
): BarLabels {
  const start = Date.parse(`${localDate}T${localTime}:00Z`);
  const formatTime = (time: number, minute?: '2-digit'): string =>
    formatter.formatDate(time, { hour: 'numeric', minute, timeZone: 'UTC' });
  const range = t('history.range', {
    start: formatTime(start, '2-digit'),
    end: formatTime(start + HOUR_MS, '2-digit'),
  });
  const isRepeated = previousSlot?.localTime === localTime;
  return {
    label: isRepeated ? t('history.repeatedHour', { range }) : range,
    axisLabel: formatTime(start),
  };
}

function createDayLabels(
  { localDate }: HistorySlot,
  period: 'week' | 'month',
  formatter: Formatter,
): BarLabels {
  return {
    label: formatLocalDate(
      formatter,
      { weekday: 'short', day: 'numeric', month: 'short' },
      localDate,
    ),
    axisLabel: formatLocalDate(
      formatter,
      period === 'week' ? { weekday: 'short' } : { day: 'numeric' },
      localDate,
    ),
  };
}

/** Uses Wh below 1 kWh, and keeps a small amount from reading as zero. */
export function formatEnergy(wh: number, formatter: Formatter): FormattedValue {
  if (Math.round(wh) < WH_PER_KWH) {
    return formatter.formatQuantity(wh, 'wattHours', wh < 10 ? 1 : 0);
  }
  const kwh = wh / WH_PER_KWH;
  return formatter.formatQuantity(kwh, 'kilowattHours', kwh < 10 ? 2 : 1);
}

export function describeEnergy(
  { energy }: ChartBar,
  form: 'text' | 'spoken',
  formatter: Formatter,
  t: TFunction,
): string {
  return energy
    ? t('history.inAndOut', {
        energyIn: formatEnergy(energy.whIn, formatter)[form],
        energyOut: formatEnergy(energy.whOut, formatter)[form],
      })
    : t('history.noData');
}

/** Explains the slots that ended without data, or returns null when there are none. */
export function describeGaps(
  bars: ChartBar[],
  period: History['period'],
  t: TFunction,
): string | null {
  const gaps = bars.filter(bar => bar.isGap);
  const [firstGap] = gaps;
  if (!firstGap) {
    return null;
  }
  return gaps.length === 1
    ? t('history.gapOn', { label: firstGap.label })
    : t(period === 'day' ? 'history.gapHours' : 'history.gapDays', {
        count: gaps.length,
      });
}

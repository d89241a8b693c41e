import type {
  History,
  HistoryPeriod,
} from '../../src/networking/generated/server';

const HOUR_MS = 3_600_000;

interface HistoryOptions {
  period?: HistoryPeriod;
  timeZone?: string;
  /** The instant at which the first slot starts. */
  start?: string;
  slotCount?: number;
  today?: string;
  /** `[whIn, whOut]` by slot index. */
  energy?: Record<number, [number, number]>;
}

/** By default, the week from Monday 2027-01-04, which ends today. */
export function createHistory({
  period = 'week',
  timeZone = 'UTC',
  start = '2027-01-04T00:00:00Z',
  slotCount = period === 'day' ? 24 : 7,
  today = '2027-01-10',
  energy = {},
}: HistoryOptions = {}): History {
  const slotMs = period === 'day' ? HOUR_MS : 24 * HOUR_MS;
  const slots = Array.from({ length: slotCount }, (_, index) => {
    const time = new Date(Date.parse(start) + index * slotMs);
    const wallClock = time.toLocaleString('sv-SE', { timeZone });
    return {
      start: time.toISOString(),
      localDate: wallClock.slice(0, 10),
      localTime: wallClock.slice(11, 16),
    };
  });
  const buckets = Object.entries(energy).map(([index, [whIn, whOut]]) => ({
    stationId: 'station-1',
    period: period === 'day' ? ('hour' as const) : ('day' as const),
    start: slots[Number(index)]?.start ?? '',
    whIn,
    whOut,
  }));
  return {
    period,
    timeZone,
    today,
    startDate: slots[0]?.localDate ?? '',
    endDate: slots[slotCount - 1]?.localDate ?? '',
    slots,
    buckets,
    totalWhIn: buckets.reduce((total, { whIn }) => total + whIn, 0),
    totalWhOut: buckets.reduce((total, { whOut }) => total + whOut, 0),
  };
}

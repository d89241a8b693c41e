import { createHistory } from '../../../test/support/historyFixtures';
import { createI18n } from '../../i18n';
import { Formatter } from '../../i18n/Formatter';
import { createValueAxis, getLabelStep } from './chartLayout';
import { createBars, describeGaps, formatEnergy } from './historyModel';
import { formatPeriod, shiftPeriod } from './historyPeriod';

const { t } = createI18n();
const formatter = new Formatter(t, 'en-GB', 'celsius');
const NOW = Date.parse('2027-01-10T12:00:00Z');

function getBars(options: Parameters<typeof createHistory>[0], now = NOW) {
  return createBars(createHistory(options), now, formatter, t);
}

describe('bars', () => {
  const denverDay = { period: 'day', timeZone: 'America/Denver' } as const;

  test('the day on which clocks go forward has 23 bars and no 2:00', () => {
    const bars = getBars({
      ...denverDay,
      start: '2026-03-08T07:00:00Z',
      slotCount: 23,
    });

    expect(bars).toHaveLength(23);
    expect(bars.slice(1, 3).map(bar => bar.label)).toEqual([
      '1:00 – 2:00',
      '3:00 – 4:00',
    ]);
  });

  test('the day on which clocks go back has 25 bars, and each 1:00 keeps its own energy', () => {
    const bars = getBars({
      ...denverDay,
      start: '2026-11-01T06:00:00Z',
      slotCount: 25,
      energy: { 1: [10, 0], 2: [20, 0] },
    });

    expect(bars).toHaveLength(25);
    expect(bars.slice(1, 3)).toMatchObject([
      { label: '1:00 – 2:00', energy: { whIn: 10 } },
      { label: '1:00 – 2:00 (clocks went back)', energy: { whIn: 20 } },
    ]);
  });

  test.each([
    ['Asia/Kolkata', '2027-01-03T18:30:00Z'],
    ['Pacific/Kiritimati', '2027-01-03T10:00:00Z'],
    ['Pacific/Honolulu', '2027-01-04T10:00:00Z'],
  ])('a week in %s starts on its own Monday', (timeZone, start) => {
    expect(getBars({ timeZone, start })[0]?.label).toMatch(/^Mon,? 4 Jan$/);
  });

  test('a slot without a bucket has no energy, and a zero bucket has zero', () => {
    const [zeroBar, emptyBar] = getBars({ energy: { 0: [0, 0] } });

    expect(zeroBar?.energy).toMatchObject({ whIn: 0, whOut: 0 });
    expect(emptyBar?.energy).toBeNull();
  });

  test('days that have not begun are not reported as gaps', () => {
    const bars = getBars(
      { energy: { 0: [1, 1], 2: [1, 1] } },
      Date.parse('2027-01-06T12:00:00Z'),
    );

    expect(describeGaps(bars, 'week', t)).toMatch(/^No data for Tue,? 5 Jan:/);
  });

  test('a day that is still in progress is not a gap', () => {
    const bars = getBars(
      { energy: { 0: [1, 1] } },
      Date.parse('2027-01-05T18:00:00Z'),
    );

    expect(describeGaps(bars, 'week', t)).toBeNull();
  });

  test('several gaps are counted', () => {
    const bars = getBars({ energy: { 0: [1, 1] } });

    expect(describeGaps(bars, 'week', t)).toContain('5 days');
  });
});

describe('value axis', () => {
  test.each([
    [0, 'wattHours', '0 1 2 3 4'],
    [137, 'wattHours', '0 50 100 150'],
    [1010, 'kilowattHours', '0 0.2 0.4 0.6 0.8 1 1.2'],
    [2240, 'kilowattHours', '0 0.5 1 1.5 2 2.5'],
    [36_500, 'kilowattHours', '0 10 20 30 40'],
  ])('a peak of %d Wh gets %s and the ticks %s', (peakWh, unit, labels) => {
    const axis = createValueAxis(
      getBars({ energy: { 3: [0, peakWh] } }),
      formatter,
    );

    expect(axis.unit).toBe(unit);
    expect(axis.ticks.map(tick => tick.label).join(' ')).toBe(labels);
  });

  test('labels thin out when they are wider than their bars', () => {
    expect([getLabelStep(44, 30), getLabelStep(12, 46)]).toEqual([1, 6]);
  });
});

test.each([
  [0, '0 Wh'],
  [0.3, '0.3 Wh'],
  [999.4, '999 Wh'],
  [999.6, '1 kWh'],
  [2345, '2.35 kWh'],
  [41_260, '41.3 kWh'],
])('%d Wh is formatted as %s', (wh, expectedText) => {
  expect(formatEnergy(wh, formatter).text).toBe(expectedText);
});

describe('periods', () => {
  test('the month before 31 March is February', () => {
    expect(shiftPeriod({ period: 'month' }, '2027-03-31', -1)).toEqual({
      period: 'month',
      date: '2027-02-28',
    });
  });

  test('stepping forward never passes today', () => {
    expect(
      shiftPeriod({ period: 'week', date: '2027-01-03' }, '2027-01-05', 1),
    ).toEqual({ period: 'week' });
  });

  test.each([
    ['day', '2027-01-10', 'Today'],
    ['day', '2027-01-09', 'Yesterday'],
    ['week', '2027-01-04', '4 Jan – 10 Jan'],
    ['week', '2026-12-21', '21 Dec – 27 Dec 2026'],
    ['month', '2026-12-01', 'December 2026'],
  ] as const)('the %s from %s is titled %s', (period, date, expectedTitle) => {
    const history = createHistory({ period, start: `${date}T00:00:00Z` });

    expect(formatPeriod(history, formatter, t)).toBe(expectedTitle);
  });
});

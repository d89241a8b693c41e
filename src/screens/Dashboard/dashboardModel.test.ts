import { createTelemetry } from '../../../test/support/fixtures';
import { getRingLayout, selectRingMarkers } from './dashboardModel';

test.each([
  [390, 1, 'flanked'],
  [360, 1, 'flanked'],
  [320, 1, 'stacked'],
  [390, 1.3, 'stacked'],
  [320, 2, 'stacked'],
  [320, 3, 'outside'],
])(
  'a %d pt window at font scale %d gets the %s ring',
  (width, fontScale, expected) => {
    expect(getRingLayout(width, fontScale).arrangement).toBe(expected);
  },
);

test.each([
  [0, 100, []],
  [0, 80, [80]],
  [5, 95, [5, 95]],
])(
  'a floor of %d and a ceiling of %d give the markers %j',
  (minDischargePct, maxChargePct, expected) => {
    expect(
      selectRingMarkers(createTelemetry({ minDischargePct, maxChargePct })),
    ).toEqual(expected);
  },
);

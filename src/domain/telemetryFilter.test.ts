import { createTelemetry } from '../../test/support/fixtures';
import { findModel } from './models';
import { createTelemetryFilter } from './telemetryFilter';

const AC_PORT = { key: 'ac', on: true, watts: 100, pending: false };

function filterFrame(overrides) {
  return createTelemetryFilter(findModel('WK-1000'))(
    createTelemetry(overrides),
    0,
  );
}

test('an input source and a profile of newer firmware become known values', () => {
  expect(
    filterFrame({ inputSource: 'generator', profileId: 'storage' }),
  ).toMatchObject({ inputSource: 'none', profileId: 'custom' });
});

test('an unknown port is omitted and its frame is kept', () => {
  const ports = [AC_PORT, { ...AC_PORT, key: 'wireless' }];

  expect(filterFrame({ ports }).ports).toEqual([AC_PORT]);
});

test('implausible port watts drop the frame', () => {
  expect(filterFrame({ ports: [{ ...AC_PORT, watts: 65535 }] })).toBeNull();
});

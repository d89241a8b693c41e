import type { ReleaseOptions } from '../control/api';

/** New stations run this version unless they are given another. */
export const LATEST_FIRMWARE_VERSION = '1.6.0';

/** Published on every stack. `WK-500` has no release, and that of `WK-6000` needs a newer app. */
export const RELEASES: ReleaseOptions[] = [
  { model: 'WK-1000', version: LATEST_FIRMWARE_VERSION },
  { model: 'WK-1500', version: LATEST_FIRMWARE_VERSION },
  { model: 'WK-3000', version: LATEST_FIRMWARE_VERSION },
  {
    model: 'WK-6000',
    version: LATEST_FIRMWARE_VERSION,
    minAppVersion: '9.0.0',
  },
];

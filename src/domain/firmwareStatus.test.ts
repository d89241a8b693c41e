import { createJob, createRelease } from '../../test/support/firmwareFixtures';
import { getJobPct } from './firmwareProgress';
import {
  getFirmwareStatus,
  isUpdateFor,
  selectCurrentJob,
} from './firmwareStatus';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const EARLIER = '2027-01-08T12:00:00Z';
const LATER = '2027-01-10T11:00:00Z';

test.each([
  ['1.9.9', true],
  ['v1.9', true],
  ['1.10.0-beta', true],
  ['v1.10', false],
  ['1.11.0', false],
  ['', false],
])('1.10.0 is an update for "%s": %s', (installedVersion, isExpected) => {
  expect(isUpdateFor(createRelease(), installedVersion)).toBe(isExpected);
});

test('an active job never shows 100 %', () => {
  expect(getJobPct(createJob({ state: 'rebooting', progressPct: 100 }))).toBe(
    99,
  );
});

describe('status', () => {
  const updated = {
    installedVersion: '1.10.0',
    release: createRelease(),
    now: NOW,
  };

  test('a model without a release is up to date', () => {
    expect(
      getFirmwareStatus({ ...updated, release: null, job: null }).type,
    ).toBe('upToDate');
  });

  test('a failed job is dropped once its version is installed', () => {
    const job = createJob({ state: 'failed' });

    expect(getFirmwareStatus({ ...updated, job }).type).toBe('upToDate');
  });

  test('a job that finished two days ago is no longer shown', () => {
    const job = createJob({ state: 'done', updatedAt: EARLIER });

    expect(getFirmwareStatus({ ...updated, job }).type).toBe('upToDate');
  });

  test('a newer release replaces a finished job', () => {
    const job = createJob({ state: 'done', updatedAt: LATER });
    const release = createRelease({ version: '1.11.0' });

    expect(getFirmwareStatus({ ...updated, release, job }).type).toBe(
      'available',
    );
  });
});

describe('current job in remote mode', () => {
  test('a later direct job replaces an ended remote one', () => {
    const remoteJob = createJob({ state: 'failed', updatedAt: EARLIER });
    const directJob = createJob({ id: 'job-2', updatedAt: LATER });

    expect(selectCurrentJob('remote', remoteJob, directJob)).toBe(directJob);
  });

  test("the server's record of a job overrides the phone's", () => {
    const remoteJob = createJob({ state: 'done', updatedAt: EARLIER });
    const directJob = createJob({ state: 'failed', updatedAt: LATER });

    expect(selectCurrentJob('remote', remoteJob, directJob)).toBe(remoteJob);
  });
});

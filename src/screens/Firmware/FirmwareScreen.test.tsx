import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import {
  createJob,
  createRelease,
  createUpdateOptions,
} from '../../../test/support/firmwareFixtures';
import { createStation } from '../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import type { StartOptions } from '../../../test/support/startRuntime';
import type { FirmwareJob } from '../../networking/generated/server';

const START_ROUTE = 'POST /stations/station-1/firmware';
const JOB_ROUTE = 'GET /stations/station-1/firmware';

async function openDashboard(
  options?: StartOptions,
  release = createRelease(),
) {
  const app = await renderApp(createUpdateOptions(options, release));
  await pressButton(/Cabin/);
  const reportJob = (job: Partial<FirmwareJob>) =>
    runEvent(() =>
      app.server.sendMessage({ type: 'firmware', job: createJob(job) }),
    );
  return { ...app, reportJob };
}

async function openFirmware(...options: Parameters<typeof openDashboard>) {
  const app = await openDashboard(...options);
  await pressButton('Firmware');
  return app;
}

async function confirmInstall() {
  await pressButton('Install');
  await pressButton('Install now');
}

describe('the Dashboard banner', () => {
  test('offers 1.10.0 to a station on 1.9.9', async () => {
    await openDashboard();

    await pressButton('Firmware update available');

    expect(screen.getByLabelText('Installed: 1.9.9')).toBeVisible();
    expect(screen.getByLabelText('Latest: 1.10.0')).toBeVisible();
  });

  test('shows a running job with its progress over all stages', async () => {
    const { reportJob } = await openDashboard();

    await reportJob({ state: 'transferring', progressPct: 68 });

    expect(screen.getByText('Updating firmware · 42 %')).toBeVisible();
  });

  test('shows a job that failed while the app was closed', async () => {
    await openDashboard({
      prepare: ({ server }) =>
        server.setHandler(JOB_ROUTE, () => ({
          body: createJob({ state: 'failed', error: 'timeout' }),
        })),
    });

    expect(screen.getByText("Firmware update didn't finish")).toBeVisible();
  });
});

test('does not offer 1.9.9 to a station on 1.10.0', async () => {
  await openFirmware(
    { stations: [createStation({ firmwareVersion: '1.10.0' })] },
    createRelease({ version: '1.9.9' }),
  );

  expect(screen.getByText('Up to date')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
});

test('a failed check is not shown as up to date', async () => {
  await openFirmware({
    prepare: ({ server }) =>
      server.setHandler('GET /firmware/latest', () =>
        createErrorResponse(503, 'service_unavailable'),
      ),
  });

  expect(screen.getByText("Couldn't check for updates")).toBeVisible();
  expect(screen.queryByText('Up to date')).toBeNull();
});

test('opens the release notes', async () => {
  const { services } = await openFirmware();

  await runEvent(() =>
    fireEvent.press(screen.getByRole('link', { name: /Release notes/ })),
  );

  expect(services.systemSettings.openedLinks).toEqual([
    createRelease().notesUrl,
  ]);
});

describe('Install is disabled and says why', () => {
  function expectBlocked(reason: RegExp) {
    expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeVisible();
  }

  test("when minAppVersion is above the app's", async () => {
    await openFirmware({}, createRelease({ minAppVersion: '1.0.1' }));

    expectBlocked(/needs Wattkeep 1\.0\.1 or newer/);
  });

  test('at 29 % charge', async () => {
    await openFirmware({ telemetry: { socPct: 29 } });

    expectBlocked(/Charge to at least 30 %/);
  });

  test('when the station is offline', async () => {
    await openFirmware();

    await advanceTime(61_000);

    expectBlocked(/The station is offline/);
  });

  test('when the phone has no connection', async () => {
    const { server } = await openFirmware();

    await runEvent(() => server.setReachable(false));
    await advanceTime(3_000);

    expectBlocked(/This phone can't reach the station/);
  });
});

test('Install is enabled at 30 % charge', async () => {
  await openFirmware({ telemetry: { socPct: 30 } });

  expect(screen.getByRole('button', { name: 'Install' })).toBeEnabled();
});

test('Install warns that outputs switch off before it starts a job', async () => {
  const { server } = await openFirmware();

  await pressButton('Install');

  expect(screen.getByText(/All outputs switch off/)).toBeOnTheScreen();
  expect(server.getRequests(START_ROUTE)).toEqual([]);
});

test('the confirmation closes when another phone starts a job', async () => {
  const { reportJob } = await openFirmware();
  await pressButton('Install');

  await reportJob({ state: 'downloading' });
  await advanceTime(1_000);

  expect(screen.queryByRole('button', { name: 'Install now' })).toBeNull();
});

test('a confirmed Install starts a job for the latest version', async () => {
  const { server } = await openFirmware();
  server.setHandler(START_ROUTE, () => ({ status: 201, body: createJob() }));

  await confirmInstall();

  expect(server.getRequests(START_ROUTE)).toMatchObject([
    { body: { version: '1.10.0' } },
  ]);
  expect(screen.getByLabelText('Downloading: In progress')).toBeVisible();
});

test("shows the other phone's job when both tap Install together", async () => {
  const { server } = await openFirmware();
  server.setHandler(START_ROUTE, () =>
    createErrorResponse(409, 'job_in_progress'),
  );
  server.setHandler(JOB_ROUTE, () => ({ body: createJob() }));

  await confirmInstall();

  expect(screen.getByLabelText('Downloading: In progress')).toBeVisible();
  expect(screen.queryByText('A firmware update is in progress.')).toBeNull();
});

test('shows why the server refused a job', async () => {
  const { server } = await openFirmware();
  server.setHandler(START_ROUTE, () =>
    createErrorResponse(409, 'charge_too_low'),
  );

  await confirmInstall();

  expect(screen.getByText(/The battery is too low/)).toBeOnTheScreen();
});

test('a silent reboot is part of the update, not Offline', async () => {
  const { reportJob } = await openFirmware();
  await reportJob({ state: 'rebooting' });

  await advanceTime(61_000);

  expect(screen.getByLabelText('Rebooting: In progress')).toBeVisible();
  expect(screen.queryByText(/offline/i)).toBeNull();
});

test.each([
  ['version_unchanged', 'The station came back with its old firmware'],
  ['timeout', 'No progress for 5 minutes'],
  ['constructor', 'The station reported a problem'],
])(
  'a job that failed with %s says "%s" and offers Retry',
  async (error, cause) => {
    const { reportJob } = await openFirmware();

    await reportJob({ state: 'failed', progressPct: 100, error });

    expect(screen.getByText(cause)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  },
);

test('Retry shows the new job at downloading with its progress reset', async () => {
  const { server, reportJob } = await openFirmware();
  await reportJob({
    state: 'failed',
    progressPct: 60,
    error: 'transfer_failed',
  });
  server.setHandler(START_ROUTE, () => ({
    status: 201,
    body: createJob({ id: 'job-2' }),
  }));

  await pressButton('Retry');

  expect(screen.getByLabelText('Downloading: In progress')).toBeVisible();
  expect(screen.getByLabelText('Update progress')).toHaveAccessibilityValue({
    now: 0,
  });
});

test('a finished job shows the new version before the station list is refreshed', async () => {
  const { reportJob } = await openFirmware();

  await reportJob({ state: 'done', progressPct: 100 });

  expect(screen.getByText('Update installed')).toBeVisible();
  expect(screen.getByLabelText('Installed: 1.10.0')).toBeVisible();
});

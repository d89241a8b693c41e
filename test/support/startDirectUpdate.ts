import type { FirmwareJob } from '../../src/networking/generated/server';
import type { FakeServices } from './fakeServices';
import {
  createJob,
  createRelease,
  createUpdateOptions,
  OUTDATED_STATION,
} from './firmwareFixtures';
import { joinAccessPoint, startRuntime } from './startRuntime';

const { serial } = OUTDATED_STATION;

/** Starts a runtime that has downloaded the release, on the station's access point, with the server unreachable. */
export async function startDirectUpdate(services?: FakeServices) {
  const app = await startRuntime(createUpdateOptions({ services }));
  const { runtime, server, station } = app;
  await jest.advanceTimersByTimeAsync(1);
  server.setReachable(false);
  joinAccessPoint(station, OUTDATED_STATION);
  runtime.connections.direct.start();
  await jest.advanceTimersByTimeAsync(1);
  const getJob = () => runtime.firmware.store.getState().directJobs[serial];

  return {
    ...app,
    getJob,
    async install() {
      void runtime.firmware.directInstaller.installRelease(
        serial,
        createRelease(),
      );
      await jest.advanceTimersByTimeAsync(1);
    },
    /** Sends a report of the current job, unless `report` names another. */
    async reportJob(report: Partial<FirmwareJob>) {
      const job = createJob({ id: getJob()?.id, stationId: serial, ...report });
      station.sendMessage({ type: 'firmware', job });
      await jest.advanceTimersByTimeAsync(1);
    },
    async reconnectWithVersion(firmwareVersion: string) {
      station.closeSockets();
      joinAccessPoint(station, { firmwareVersion });
      await jest.advanceTimersByTimeAsync(4_000);
    },
  };
}

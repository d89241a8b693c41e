import { executeCommand } from './executeCommand';
import { StationCore } from './StationCore';

const SERVER_TIME = '2036-01-01T12:00:00Z';
const COMMAND = {
  type: 'command',
  commandId: 'c1',
  stationId: 'WK1',
  expiresAt: '2036-01-01T12:00:08Z',
} as const;
const AC_OFF = { ...COMMAND, port: { key: 'ac', on: false } } as const;

function createStation() {
  const station = new StationCore('WK1', 'WK-1000', '1.0.0');
  station.setClock(SERVER_TIME);
  const reportedAcStates: unknown[] = [];
  station.on('report', ({ ports }) => reportedAcStates.push(ports[0]?.on));
  return { station, reportedAcStates };
}

test('a command reports its effect before its result', async () => {
  const { station, reportedAcStates } = createStation();

  expect(await executeCommand(station, AC_OFF)).toMatchObject({
    status: 'applied',
  });
  expect(reportedAcStates).toEqual([false]);
});

test("a command that expired on the server's clock changes nothing", async () => {
  const { station } = createStation();

  const result = await executeCommand(station, {
    ...AC_OFF,
    expiresAt: '2036-01-01T11:59:59Z',
  });

  expect(result).toMatchObject({ status: 'rejected', code: 'command_expired' });
  expect(station.power.getReport().ports[0]?.on).toBe(true);
});

test('a station that ignores commands sends neither a frame nor a result', async () => {
  const { station, reportedAcStates } = createStation();
  station.setBehavior({ ignoresCommands: true });

  expect(await executeCommand(station, AC_OFF)).toBeNull();
  expect(reportedAcStates).toEqual([]);
});

test('a profile that spans less than 20 points is rejected', async () => {
  const profile = {
    id: 'custom',
    maxChargePct: 60,
    minDischargePct: 50,
  } as const;

  const result = await executeCommand(createStation().station, {
    ...COMMAND,
    profile,
  });

  expect(result).toMatchObject({ code: 'profile_invalid' });
});

test('a port does not switch on at the discharge floor', async () => {
  const { station } = createStation();
  station.power.setReadings({ socPct: 0 });

  const result = await executeCommand(station, {
    ...COMMAND,
    port: { key: 'ac', on: true },
  });

  expect(result).toMatchObject({ code: 'charge_too_low' });
});

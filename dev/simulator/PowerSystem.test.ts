import { PowerSystem } from './PowerSystem';
import type { Readings } from './types';

const HOUR_MS = 3_600_000;

function createConservativeSystem(readings: Readings) {
  const power = new PowerSystem(1000);
  power.profile = { id: 'conservative', maxChargePct: 80, minDischargePct: 20 };
  power.setReadings(readings);
  return power;
}

test('the charge follows the net power', () => {
  const power = createConservativeSystem({
    socPct: 50,
    wattsIn: 300,
    wattsOut: 100,
  });

  power.advanceTime(HOUR_MS);

  expect(power.getReport()).toMatchObject({
    whRemaining: 700,
    socPct: 70,
    charging: true,
  });
});

test('charging stops at the ceiling, and the input then only covers the load', () => {
  const power = createConservativeSystem({
    socPct: 75,
    wattsIn: 400,
    wattsOut: 30,
  });

  power.advanceTime(HOUR_MS);

  expect(power.getReport()).toMatchObject({
    socPct: 80,
    wattsIn: 30,
    charging: false,
  });
});

test('a charge above the ceiling is not cut down to it', () => {
  const power = createConservativeSystem({
    socPct: 95,
    wattsIn: 400,
    wattsOut: 0,
  });

  power.advanceTime(HOUR_MS);

  expect(power.getReport()).toMatchObject({ socPct: 95, wattsIn: 0 });
});

test('the outputs switch off at the floor', () => {
  const power = createConservativeSystem({ socPct: 25, wattsOut: 300 });

  power.advanceTime(HOUR_MS);

  expect(power.getReport()).toMatchObject({
    socPct: 20,
    wattsOut: 0,
    ports: [{ on: false }, { on: false }, { on: false }],
  });
});

test('an imposed load is divided exactly among the ports that are on', () => {
  const power = new PowerSystem(1000);
  power.setPort('ac', false);

  power.setReadings({ wattsOut: 101 });

  expect(power.getReport().ports.map(port => port.watts)).toEqual([0, 61, 40]);
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openDashboard } from '../../../test/support/openDashboard';
import {
  advanceTime,
  pressButton,
  runEvent,
} from '../../../test/support/renderApp';
import type { Telemetry } from '../../networking/generated/server';

const BALANCED = {
  profileId: 'balanced',
  maxChargePct: 95,
  minDischargePct: 5,
} as const;

async function openChargingProfile(telemetry: Partial<Telemetry> = {}) {
  const app = await openDashboard({ telemetry });
  await pressButton(/^Charging profile/);
  return app;
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name: new RegExp(`^${name},`) });
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test("starts on the station's profile, with nothing to save", async () => {
  await openChargingProfile(BALANCED);

  expect(getRadio('Balanced')).toBeChecked();
  expect(getSaveButton()).toBeDisabled();
});

test('follows a change from another phone while nothing is edited', async () => {
  const { server } = await openChargingProfile();

  await runEvent(() => server.sendTelemetry(BALANCED));

  expect(getRadio('Balanced')).toBeChecked();
});

test('keeps an edit when another phone changes the profile', async () => {
  const { server } = await openChargingProfile();
  await userEvent.press(getRadio('Conservative'));

  await runEvent(() => server.sendTelemetry(BALANCED));

  expect(getRadio('Conservative')).toBeChecked();
});

test('Save returns to the Dashboard once the station confirms', async () => {
  const { server } = await openChargingProfile();
  await userEvent.press(getRadio('Balanced'));

  await pressButton('Save');
  expect(getSaveButton()).toBeBusy();
  await runEvent(() => server.sendTelemetry(BALANCED));

  expect(
    await screen.findByRole('button', { name: /^Charging profile: Balanced/ }),
  ).toBeOnTheScreen();
});

test('an unconfirmed Save keeps the choice and says so', async () => {
  await openChargingProfile();
  await userEvent.press(getRadio('Balanced'));

  await pressButton('Save');
  await advanceTime(8_001);

  expect(screen.getByText("The station didn't respond.")).toBeOnTheScreen();
  expect(getRadio('Balanced')).toBeChecked();
  expect(getSaveButton()).toBeEnabled();
});

test('leaving with an unsaved choice asks first', async () => {
  await openChargingProfile();
  await userEvent.press(getRadio('Balanced'));

  await pressButton('Back');

  expect(
    screen.getByText('The station keeps its current profile.'),
  ).toBeOnTheScreen();
});

test('an offline station disables the choices', async () => {
  await openChargingProfile();

  await advanceTime(61_000);

  expect(getRadio('Balanced')).toBeDisabled();
});

describe('custom limits', () => {
  const CUSTOM = {
    profileId: 'custom',
    maxChargePct: 60,
    minDischargePct: 35,
  } as const;

  test('a span of exactly 20 is sent', async () => {
    const { server } = await openChargingProfile(CUSTOM);
    adjustSlider('Discharge floor', 'increment');

    await pressButton('Save');

    expect(server.getReceivedMessages('command')).toMatchObject([
      { profile: { id: 'custom', maxChargePct: 60, minDischargePct: 40 } },
    ]);
  });

  test('a smaller span disables Save and says why', async () => {
    await openChargingProfile(CUSTOM);

    adjustSlider('Discharge floor', 'increment');
    adjustSlider('Charge ceiling', 'decrement');

    expect(getSaveButton()).toBeDisabled();
    expect(
      screen.getByText('Keep the ceiling at least 20 % above the floor.'),
    ).toBeOnTheScreen();
  });

  test('a slider stops at the end of its range', async () => {
    await openChargingProfile({ ...CUSTOM, maxChargePct: 100 });

    adjustSlider('Charge ceiling', 'increment');

    expect(
      screen.getByRole('adjustable', { name: 'Charge ceiling' }),
    ).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('a floor above the charge', () => {
  async function saveConservativeAt15Percent() {
    const app = await openChargingProfile({ socPct: 15 });
    await userEvent.press(getRadio('Conservative'));
    await pressButton('Save');
    return app;
  }

  test('warns that the outputs will stop before it sends anything', async () => {
    const { server } = await saveConservativeAt15Percent();

    expect(
      screen.getByRole('heading', { name: 'Outputs will stop' }),
    ).toBeOnTheScreen();
    expect(server.getReceivedMessages('command')).toEqual([]);
  });

  test('is sent after the confirmation', async () => {
    const { server } = await saveConservativeAt15Percent();

    await pressButton('Save and stop outputs');

    expect(server.getReceivedMessages('command')).toMatchObject([
      { profile: { id: 'conservative' } },
    ]);
  });
});

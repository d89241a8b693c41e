import { screen, userEvent } from '@testing-library/react-native';

import { openDashboard } from '../../../test/support/openDashboard';
import { advanceTime, pressButton } from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';

async function openEditedProfile() {
  const app = await openDashboard();
  await pressButton(/^Charging profile/);
  await userEvent.press(screen.getByRole('radio', { name: /^Balanced,/ }));
  return app;
}

test('Discard leaves the screen', async () => {
  await openEditedProfile();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Remote · Live')).toBeOnTheScreen();
});

test('an unsaved edit on a screen below does not block Direct Connect', async () => {
  const { station } = await openEditedProfile();
  await advanceTime(61_000);
  joinAccessPoint(station);

  await pressButton('Use Direct Connect');

  expect(await screen.findByText('Direct · Live')).toBeOnTheScreen();
});

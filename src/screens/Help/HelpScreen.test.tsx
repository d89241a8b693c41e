import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/support/renderApp';
import { enterText } from '../../../test/support/stationSetup';

/** Signed out and with no server, through the article of Direct Connect. */
async function openHelp() {
  await renderApp({
    isSignedIn: false,
    prepare: ({ server }) => server.setReachable(false),
  });
  await pressButton('Use Direct Connect');
  await pressButton('Help');
  await pressButton('All help topics');
}

test('opens an article with no account and no server', async () => {
  await openHelp();

  await pressButton(/^Switching ports/);

  expect(screen.getByText(/no answer in 8 seconds/)).toBeOnTheScreen();
});

test('searches the text of the articles, ignoring case and hyphens', async () => {
  await openHelp();

  await enterText('Search the guide', ' WIFI campsite ');

  expect(
    screen.getByRole('button', { name: /^Wi-Fi and routers/ }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Adding a station/ }),
  ).toBeNull();
});

test('offers all topics when a search finds nothing', async () => {
  await openHelp();
  await enterText('Search the guide', 'zeppelin');

  await pressButton('Show all topics');

  expect(screen.getByText('Getting started')).toBeOnTheScreen();
});

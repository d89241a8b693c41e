import { fireEvent, screen } from '@testing-library/react-native';

import { createNotification } from '../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';

const DAY_MS = 24 * 3_600_000;

async function openAlerts(handler?) {
  const app = await renderApp();
  if (handler) {
    app.server.setHandler('GET /notifications', handler);
  }
  await pressButton('Alerts');
  return app;
}

function createPage(notifications, nextCursor = null) {
  return { body: { notifications, nextCursor } };
}

test('an account without notifications sees the empty state', async () => {
  await openAlerts();

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('notifications are grouped by day', async () => {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  await openAlerts(() =>
    createPage([
      createNotification({ id: 'first' }),
      createNotification({ id: 'second' }),
      createNotification({ id: 'third', createdAt: yesterday }),
    ]),
  );

  const headings = await screen.findAllByRole('heading', {
    name: /Today|Yesterday/,
  });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test('the next page loads at the end of the list', async () => {
  await openAlerts(({ params }) =>
    params.cursor === 'page-2'
      ? createPage([createNotification({ id: 'older', title: 'Power cut' })])
      : createPage([createNotification()], 'page-2'),
  );

  const lastCard = await screen.findByText('Low battery');
  await runEvent(() => fireEvent(lastCard, 'endReached'));

  expect(await screen.findByText('Power cut')).toBeOnTheScreen();
});

test('a slow server gives Retry after 10 s', async () => {
  const { server } = await openAlerts(() => 'timeout');
  await advanceTime(10_001);
  server.setHandler('GET /notifications', () =>
    createPage([createNotification()]),
  );

  await pressButton('Retry');

  expect(await screen.findByText('Low battery')).toBeOnTheScreen();
});

test('the bell marks a new notification until the list is opened', async () => {
  const { server } = await renderApp();
  await runEvent(() =>
    server.sendMessage({
      type: 'notification',
      notification: createNotification(),
    }),
  );

  await pressButton('Alerts, new');
  await screen.findByText('No alerts yet');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

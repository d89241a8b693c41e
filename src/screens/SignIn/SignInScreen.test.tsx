import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const REQUEST_CODE = 'POST /auth/request-code';

async function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Email me a code');
}

test('requests a code for the cleaned address and asks for it', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await submitEmail(' Owner@Example.com ');

  expect(server.getRequests(REQUEST_CODE)).toMatchObject([
    { body: { email: 'owner@example.com' } },
  ]);
  expect(await screen.findByText('owner@example.com')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter your email address.'],
  ['owner@example', 'Enter an address like you@example.com.'],
])(
  'explains what is wrong with "%s" and sends nothing',
  async (email, message) => {
    const { server } = await renderApp({ isSignedIn: false });

    await submitEmail(email);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRequests(REQUEST_CODE)).toEqual([]);
  },
);

test('reports a timeout after 10 s and keeps the address for another try', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setHandler(REQUEST_CODE, () => 'timeout');

  await submitEmail('owner@example.com');
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
  await advanceTime(10_001);

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'owner@example.com',
  );
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled();
});

test('says how long to wait after too many codes', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setHandler(REQUEST_CODE, () => ({
    ...createErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': '300' },
  }));

  await submitEmail('owner@example.com');

  expect(
    await screen.findByText('Too many tries. Try again in 5 minutes.'),
  ).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';

const VERIFY = 'POST /auth/verify';

async function openCodeEntry() {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), 'owner@example.com');
  await pressButton('Email me a code');
  await screen.findByLabelText('Sign-in code');
  return app;
}

async function enterCode(text: string) {
  await runEvent(() =>
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), text),
  );
}

test('a pasted code with a space signs in without a further tap', async () => {
  const { server } = await openCodeEntry();

  await enterCode('123 456');

  expect(server.getRequests(VERIFY)).toMatchObject([
    { body: { email: 'owner@example.com', code: '123456' } },
  ]);
  expect(
    await screen.findByRole('heading', { name: 'Stations' }),
  ).toBeOnTheScreen();
});

test('an incomplete code is not sent', async () => {
  const { server } = await openCodeEntry();

  await enterCode('12345');

  expect(server.getRequests(VERIFY)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a wrong code is explained and cleared', async () => {
  const { server } = await openCodeEntry();
  server.setHandler(VERIFY, () => createErrorResponse(400, 'code_invalid'));

  await enterCode('000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code survives a network failure and can be sent again', async () => {
  const { server } = await openCodeEntry();
  server.setReachable(false);
  await enterCode('123456');
  await screen.findByText(/Couldn't connect/);

  server.setReachable(true);
  await pressButton('Sign in');

  expect(
    await screen.findByRole('heading', { name: 'Stations' }),
  ).toBeOnTheScreen();
});

test('Resend counts down while it is disabled', async () => {
  await openCodeEntry();

  await advanceTime(11_000);

  expect(
    screen.getByRole('button', { name: /^Resend code in (19|20) s$/ }),
  ).toBeDisabled();
});

test('Resend requests a new code after 30 s and counts down again', async () => {
  const { server } = await openCodeEntry();
  await advanceTime(31_000);

  await pressButton('Resend code');

  expect(server.getRequests('POST /auth/request-code')).toHaveLength(2);
  expect(
    await screen.findByRole('button', { name: 'Resend code in 30 s' }),
  ).toBeDisabled();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/support/renderApp';

jest.mock('./routes/MainStack', () => ({
  MainStack() {
    throw new Error('Render failed');
  },
}));

test('the splash screen does not cover the error of a first screen that throws', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const { services } = await renderApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.isSplashScreenVisible).toBe(false);
});

import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../i18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('replaces a screen that throws, and mounts it again on Retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Content</Text>;
  }
  render(
    <I18nextProvider i18n={createI18n()}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

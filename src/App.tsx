import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { FormatterContext } from './hooks/useFormatter';
import { usePreference } from './hooks/usePreference';
import { Formatter } from './i18n/Formatter';
import {
  NativeServicesContext,
  useNativeServices,
} from './native/NativeServicesContext';
import { Routes } from './routes/Routes';
import type { Runtime } from './runtime/Runtime';
import { RuntimeContext } from './runtime/RuntimeContext';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  runtime: Runtime;
  safeAreaMetrics?: Metrics | null;
}

export function App({
  runtime,
  safeAreaMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  // The navigator's `onReady` would leave the splash screen over a first screen that throws.
  useEffect(() => void runtime.services.hideSplashScreen(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <RuntimeContext value={runtime}>
          <NativeServicesContext value={runtime.services}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={runtime.i18n}>
                <PreferencesProvider>
                  <ErrorBoundary>
                    <Routes />
                  </ErrorBoundary>
                  <ToastHost />
                </PreferencesProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </NativeServicesContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Provides the theme and the formatter that the user's preferences select. */
function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const [appearance] = usePreference('appearance');
  const [temperatureUnit] = usePreference('temperatureUnit');
  const formatter = useMemo(
    () => new Formatter(t, device.getLanguageTag(), temperatureUnit),
    [t, device, temperatureUnit],
  );

  return (
    <ThemeProvider appearance={appearance}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </ThemeProvider>
  );
}

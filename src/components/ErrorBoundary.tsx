import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children after a render error; Retry mounts them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        illustration="warning"
        title={t('components.crash.title')}
        message={t('components.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

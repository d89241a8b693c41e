import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './Button';
import { EmptyState } from './EmptyState';
import type { IllustrationName } from './illustrations/Illustration';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  illustration?: IllustrationName;
  secondaryAction?: Action;
}

export function ErrorState({
  onRetry,
  isRetrying,
  illustration = 'noConnection',
  ...stateProps
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      illustration={illustration}
      action={{
        label: t('components.retry'),
        icon: RefreshCw,
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}

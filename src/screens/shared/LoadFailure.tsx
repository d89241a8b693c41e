import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { useFormatter } from '../../hooks/useFormatter';

interface LoadFailureProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
}

/** A server query that failed with nothing cached: the cause, Retry and the offer of Direct Connect. */
export function LoadFailure({ title, query }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ErrorState
      title={title}
      message={formatter.formatError(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
      secondaryAction={{
        label: t('common.useDirectConnect'),
        icon: Wifi,
        onPress: () => navigation.navigate('DirectConnect'),
      }}
    />
  );
}

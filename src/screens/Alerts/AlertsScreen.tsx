import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormatter } from '../../hooks/useFormatter';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/useNotifications';
import { useServerProblem } from '../../hooks/useServerProblem';
import { useStations } from '../../hooks/useStations';
import type { ScreenProps } from '../../routes/params';
import { AlertsUnavailable } from '../shared/AlertsUnavailable';
import { LoadFailure } from '../shared/LoadFailure';
import { PermissionBanner } from '../shared/PermissionBanner';
import { TaskHeader } from '../shared/TaskHeader';
import { groupByDay, type AlertListItem } from './alertDays';
import { CardSkeletons } from './CardSkeletons';
import { NotificationCard } from './NotificationCard';

export function AlertsScreen({
  navigation,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotifications();
  const isDirectMode = useServerProblem() === 'directMode';
  useMarkNotificationsRead(useIsFocused() && query.isSuccess);
  const header = <TaskHeader title={t('alerts.title')} articleId="alerts" />;

  function renderPlaceholder(): ReactElement {
    if (isDirectMode) {
      return <AlertsUnavailable />;
    }
    if (query.isError) {
      return <LoadFailure title={t('alerts.loadFailed')} query={query} />;
    }
    if (query.isPending) {
      return <CardSkeletons count={4} />;
    }
    return (
      <>
        <PermissionBanner />
        <EmptyState
          illustration="noAlerts"
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
          secondaryAction={{
            label: t('alerts.emptyAction'),
            onPress: navigation.goBack,
          }}
        />
      </>
    );
  }

  return query.data?.length && !isDirectMode ? (
    <AlertList header={header} query={query} />
  ) : (
    <Screen header={header}>{renderPlaceholder()}</Screen>
  );
}

interface AlertListProps {
  header: ReactElement;
  query: ReturnType<typeof useNotifications>;
}

function AlertList({ header, query }: AlertListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stations = useStations().data;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderItem(item: AlertListItem): ReactElement {
    if (item.kind === 'notification') {
      const station = stations?.find(
        ({ id }) => id === item.notification.stationId,
      );
      return (
        <NotificationCard
          notification={item.notification}
          serial={station?.serial}
        />
      );
    }
    const relativeLabel = [t('alerts.today'), t('alerts.yesterday')][
      item.daysAgo
    ];
    const date = formatter.formatDate(item.dayStart, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    });
    return <SectionLabel label={relativeLabel ?? date} />;
  }

  function renderFailure(retryRequest: () => unknown): ReactElement {
    return (
      <Banner
        tone="warning"
        title={t('alerts.loadFailed')}
        message={formatter.formatError(query.error)}
        actions={[
          {
            label: t('components.retry'),
            onPress: retryRequest,
            isLoading: query.isFetching,
          },
        ]}
      />
    );
  }

  return (
    <ListScreen
      header={header}
      data={groupByDay(query.data ?? [], query.dataUpdatedAt)}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) {
          void query.fetchNextPage();
        }
      }}
      listHeader={
        <>
          <PermissionBanner />
          {query.isRefetchError && renderFailure(query.refetch)}
        </>
      }
      listFooter={
        query.isFetchNextPageError
          ? renderFailure(() => query.fetchNextPage())
          : query.hasNextPage && <CardSkeletons count={1} />
      }
    />
  );
}

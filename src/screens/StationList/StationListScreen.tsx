import { DrawerActions } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { type Action, Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useReconnect, useServerProblem } from '../../hooks/useServerProblem';
import { useStations } from '../../hooks/useStations';
import type { ScreenProps } from '../../routes/params';
import { useLayout } from '../../theme/useLayout';
import { AlertsButton } from '../shared/AlertsButton';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { LoadFailure } from '../shared/LoadFailure';
import { PendingClaimBanner } from '../shared/PendingClaimBanner';
import { StationCard } from './StationCard';
import { StationCount } from './StationCount';
import { StationListSkeleton } from './StationListSkeleton';

export function StationListScreen({
  navigation,
}: ScreenProps<'StationList'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isSingleColumn } = useLayout();
  const query = useStations();
  const { data: stations, error, refetch } = query;
  const serverProblem = useServerProblem();
  const reconnect = useReconnect();
  // The query also refetches by itself, which must not show the pull-to-refresh spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshStations(): void {
    setIsRefreshing(true);
    if (serverProblem) {
      reconnect();
    }
    void refetch().finally(() => setIsRefreshing(false));
  }

  const addStation: Action = {
    label: t('stationList.addStation'),
    icon: Plus,
    onPress: () => navigation.navigate('AddStation'),
  };
  const directConnect: Action = {
    label: t('common.useDirectConnect'),
    icon: Wifi,
    onPress: () => navigation.navigate('DirectConnect'),
  };
  const header = (
    <ScreenHeader
      title={t('stationList.title')}
      onMenu={() => navigation.dispatch(DrawerActions.openDrawer())}
      trailing={<AlertsButton />}
    />
  );

  if (!stations) {
    return (
      <Screen header={header}>
        {serverProblem === 'directMode' && <ConnectionBanner />}
        {error ? (
          <LoadFailure title={t('stationList.loadFailed')} query={query} />
        ) : (
          <StationListSkeleton />
        )}
      </Screen>
    );
  }

  const banners = (
    <>
      <ConnectionBanner />
      {error && !serverProblem && (
        <Banner
          tone="warning"
          title={t('stationList.refreshFailed')}
          message={formatter.formatError(error)}
          actions={[
            {
              label: t('components.retry'),
              isLoading: isRefreshing,
              onPress: refreshStations,
            },
          ]}
        />
      )}
      <PendingClaimBanner />
    </>
  );
  // These two problems already offer Direct Connect in their banner.
  const isDirectConnectInBanner =
    serverProblem === 'noInternet' || serverProblem === 'serverUnreachable';

  if (stations.length === 0) {
    return (
      <Screen header={header}>
        {banners}
        <EmptyState
          illustration="addStation"
          title={t('stationList.emptyTitle')}
          message={t('stationList.emptyMessage')}
          action={addStation}
          secondaryAction={isDirectConnectInBanner ? undefined : directConnect}
        />
      </Screen>
    );
  }

  const directConnectButton = !isDirectConnectInBanner && (
    <Button variant="secondary" {...directConnect} />
  );
  return (
    <ListScreen
      header={header}
      listHeader={
        <>
          {banners}
          <StationCount stations={stations} />
        </>
      }
      data={stations}
      keyExtractor={station => station.serial}
      renderItem={station => <StationCard station={station} />}
      isRefreshing={isRefreshing}
      onRefresh={refreshStations}
      // A small screen has room to pin only one button.
      listFooter={isSingleColumn && directConnectButton}
      footer={
        <>
          <Button {...addStation} />
          {!isSingleColumn && directConnectButton}
        </>
      }
    />
  );
}

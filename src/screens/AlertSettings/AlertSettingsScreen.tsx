import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { useServerProblem } from '../../hooks/useServerProblem';
import { useCurrentStation } from '../../hooks/useStations';
import type { Station } from '../../networking/generated/server';
import { AlertsUnavailable } from '../shared/AlertsUnavailable';
import { LoadFailure } from '../shared/LoadFailure';
import { TaskHeader } from '../shared/TaskHeader';
import { AlertSettingsForm } from './AlertSettingsForm';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, profileStation } = useCurrentStation();
  const isDirectMode = useServerProblem() === 'directMode';
  const header = (
    <TaskHeader
      title={t('alertSettings.title')}
      subtitle={name}
      articleId="alerts"
    />
  );

  if (isDirectMode || !profileStation) {
    return (
      <Screen header={header}>
        <AlertsUnavailable />
      </Screen>
    );
  }
  return <RemoteAlertSettings header={header} station={profileStation} />;
}

interface RemoteAlertSettingsProps {
  header: ReactElement;
  station: Station;
}

function RemoteAlertSettings({
  header,
  station,
}: RemoteAlertSettingsProps): ReactElement {
  const { t } = useTranslation();
  const query = useAlertSettings(station.id);

  if (query.data) {
    return (
      <AlertSettingsForm
        header={header}
        station={station}
        savedSettings={query.data}
      />
    );
  }
  return (
    <Screen header={header}>
      {query.isError ? (
        <LoadFailure title={t('alertSettings.loadFailed')} query={query} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={16} width="30%" />
          <Skeleton height={280} />
          <Skeleton height={16} width="40%" />
          <Skeleton height={280} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

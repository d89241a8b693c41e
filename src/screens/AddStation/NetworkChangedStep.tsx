import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { Station } from '../../networking/generated/server';
import { useOpenDashboard } from '../shared/useOpenDashboard';
import { SetupHeader } from './SetupHeader';

interface NetworkChangedStepProps {
  station: Station;
  ssid: string;
}

export function NetworkChangedStep({
  station,
  ssid,
}: NetworkChangedStepProps): ReactElement {
  const { t } = useTranslation();
  const openDashboard = useOpenDashboard();
  return (
    <Screen
      header={<SetupHeader step={3} title={t('addStation.moved.title')} />}
      footer={
        <Button
          label={t('addStation.name.openDashboard')}
          onPress={() => openDashboard(station.serial)}
        />
      }
    >
      <EmptyState
        illustration="success"
        title={t('addStation.moved.heading', { name: station.name })}
        message={t('addStation.moved.message', { ssid })}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { Station } from '../../networking/generated/server';
import { useOpenDashboard } from '../shared/useOpenDashboard';
import { useStationNameForm } from '../shared/useStationNameForm';
import { SetupHeader } from './SetupHeader';

export function NameStep({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const openDashboard = useOpenDashboard();
  const finishSetup = (): void => openDashboard(station.serial);
  const { fieldProps, submit, isSaving, hasSaveFailed } = useStationNameForm(
    station,
    finishSetup,
  );
  return (
    <Screen
      header={<SetupHeader step={3} title={t('addStation.name.title')} />}
      footer={
        <>
          <Button
            label={t('addStation.name.openDashboard')}
            isLoading={isSaving}
            onPress={submit}
          />
          {hasSaveFailed && (
            <Button
              variant="secondary"
              label={t('addStation.name.skip')}
              onPress={finishSetup}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration="success"
        title={t('addStation.name.heading')}
        message={t('addStation.name.message')}
      >
        <TextField {...fieldProps} />
      </EmptyState>
    </Screen>
  );
}

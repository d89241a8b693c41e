import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { type Stage, StageList } from '../../components/StageList';
import { SETUP_STAGES, type SetupStage } from '../../domain/stationSetup';
import { useServerProblem } from '../../hooks/useServerProblem';
import { WifiSettingsButton } from '../shared/WifiSettingsButton';
import { SetupHeader } from './SetupHeader';

interface JoinStepProps {
  /** True once the flow waits for the server instead of the station. */
  isClaiming: boolean;
  stage: SetupStage;
  ssid: string;
}

export function JoinStep({
  isClaiming,
  stage,
  ssid,
}: JoinStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverProblem = useServerProblem();
  const needsInternet =
    isClaiming &&
    (serverProblem === 'noInternet' || serverProblem === 'serverUnreachable');
  const stages = SETUP_STAGES.map((name, index): Stage => ({
    label: t(`addStation.join.stages.${name}`, { ssid }),
    status: getStageStatus(index, SETUP_STAGES.indexOf(stage)),
  }));

  return (
    <Screen
      header={<SetupHeader step={3} title={t('addStation.join.title')} />}
      footer={
        needsInternet && (
          <>
            <WifiSettingsButton />
            <Button
              variant="secondary"
              label={t('addStation.join.finishLater')}
              onPress={() => navigation.dispatch(StackActions.popToTop())}
            />
          </>
        )
      }
    >
      <EmptyState
        illustration={needsInternet ? 'noConnection' : 'wifi'}
        title={t(
          needsInternet
            ? 'addStation.join.needsInternet.heading'
            : 'addStation.join.heading',
        )}
        message={t(
          needsInternet
            ? 'addStation.join.needsInternet.message'
            : 'addStation.join.message',
        )}
      >
        {!needsInternet && <StageList stages={stages} />}
      </EmptyState>
    </Screen>
  );
}

function getStageStatus(index: number, activeIndex: number): Stage['status'] {
  if (index === activeIndex) {
    return 'active';
  }
  return index < activeIndex ? 'done' : 'waiting';
}

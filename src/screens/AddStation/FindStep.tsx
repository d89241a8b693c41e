import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { findModel } from '../../domain/models';
import { useStationDetection } from '../../hooks/useStationDetection';
import type { SetupTarget } from '../../hooks/useStationSetup';
import { AccessPointGuide } from '../shared/AccessPointGuide';
import { UnsupportedModel } from '../shared/UnsupportedModel';
import { WifiSettingsButton } from '../shared/WifiSettingsButton';
import { TargetCard } from './TargetCard';

interface FindStepProps {
  header: ReactNode;
  /** Accepts only this station. */
  expectedSerial?: string;
  /** Continues as soon as a station is found. */
  isAutomatic: boolean;
  onContinue: (target: SetupTarget) => void;
}

export function FindStep({
  header,
  expectedSerial,
  isAutomatic,
  onContinue,
}: FindStepProps): ReactElement {
  const { t } = useTranslation();
  const { identity, isReplyInvalid } = useStationDetection();
  const serial = identity?.serial;
  const modelName = identity && findModel(identity.model)?.name;
  const isExpected = !expectedSerial || serial === expectedSerial;

  useEffect(() => {
    if (serial && modelName && isExpected && isAutomatic) {
      onContinue({ serial, modelName });
    }
  }, [serial, modelName, isExpected, isAutomatic, onContinue]);

  if (serial && modelName && isExpected) {
    const target = { serial, modelName };
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('addStation.continue')}
            onPress={() => onContinue(target)}
          />
        }
      >
        <EmptyState illustration="success" title={t('addStation.found')}>
          <TargetCard target={target} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<WifiSettingsButton />}>
      {identity && !modelName ? (
        <UnsupportedModel model={identity.model} />
      ) : (
        <AccessPointGuide>
          {identity && (
            <Banner
              tone="warning"
              title={t('addStation.wrongStation.title')}
              message={t('addStation.wrongStation.message', {
                serial: identity.serial,
                expectedSerial: expectedSerial ?? '',
              })}
            />
          )}
          {isReplyInvalid && (
            <Banner
              tone="warning"
              title={t('directConnect.guide.invalidReply.title')}
              message={t('directConnect.guide.invalidReply.message')}
            />
          )}
        </AccessPointGuide>
      )}
    </Screen>
  );
}

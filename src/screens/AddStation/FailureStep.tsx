import { StackActions, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { isRefusal, type SetupFailure } from '../../domain/stationSetup';
import { SetupHeader } from './SetupHeader';

interface FailureStepProps {
  failure: SetupFailure;
  ssid: string;
  onResend: () => void;
  /** Returns to the Wi-Fi form. */
  onCancel: () => void;
}

export function FailureStep({
  failure,
  ssid,
  onResend,
  onCancel,
}: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Resending a wrong password would fail again, so its Retry opens the form.
  const isPasswordWrong = failure === 'wrong_password';

  function leaveFlow(): void {
    onCancel();
    navigation.dispatch(StackActions.popToTop());
  }

  const footer = isRefusal(failure) ? (
    <Button label={t('components.close')} onPress={leaveFlow} />
  ) : (
    <>
      <Button
        icon={RefreshCw}
        label={t('components.retry')}
        onPress={isPasswordWrong ? onCancel : onResend}
      />
      {!isPasswordWrong && (
        <Button
          variant="secondary"
          label={t('addStation.failure.changeNetwork')}
          onPress={onCancel}
        />
      )}
    </>
  );
  return (
    <Screen
      header={
        <SetupHeader step={3} title={t('addStation.failure.headerTitle')} />
      }
      footer={footer}
    >
      <EmptyState
        illustration="warning"
        title={
          isRefusal(failure)
            ? t(`addStation.failure.titles.${failure}`)
            : t('addStation.failure.title')
        }
        message={t(`addStation.failure.causes.${failure}`, { ssid })}
      />
    </Screen>
  );
}

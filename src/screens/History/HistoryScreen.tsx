import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServerProblem } from '../../hooks/useServerProblem';
import { useCurrentStation } from '../../hooks/useStations';
import type { ScreenProps } from '../../routes/params';
import { StationHeader } from '../shared/StationHeader';
import { useLeaveDirectAction } from '../shared/useLeaveDirectAction';
import { HistoryBrowser } from './HistoryBrowser';

/** Shown for a model that never has history, for which the server states no minimum. */
const HISTORY_MIN_FIRMWARE_VERSION = '1.5.0';

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { serial, name, modelName, profileStation } = useCurrentStation();
  const isDirect = useServerProblem() === 'directMode';
  const leaveDirect = useLeaveDirectAction();
  const header = (
    <StationHeader title={t('history.title')} articleId="history" />
  );

  if (isDirect || !profileStation) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="wifi"
          title={t('history.direct.title')}
          message={t('history.direct.message')}
          action={leaveDirect}
        />
      </Screen>
    );
  }
  if (profileStation.historySupported) {
    return <HistoryBrowser station={profileStation} header={header} />;
  }
  const { historyMinFirmwareVersion, firmwareVersion } = profileStation;
  return (
    <Screen header={header}>
      <EmptyState
        illustration="firmware"
        title={t('history.ineligible.title', {
          version: historyMinFirmwareVersion ?? HISTORY_MIN_FIRMWARE_VERSION,
        })}
        message={
          historyMinFirmwareVersion === null
            ? t('history.ineligible.olderModel', { modelName })
            : t('history.ineligible.oldFirmware', {
                name,
                installedVersion: firmwareVersion || t('format.missing'),
              })
        }
        action={{
          label: t('history.ineligible.action'),
          onPress: () => navigation.navigate('Firmware', { serial }),
        }}
      />
    </Screen>
  );
}

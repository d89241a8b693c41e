import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { findModel } from '../../domain/models';
import { useDirectConnect } from '../../hooks/useDirectConnect';
import { AccessPointGuide } from '../shared/AccessPointGuide';
import { LocalNetworkGate } from '../shared/LocalNetworkGate';
import { TaskHeader } from '../shared/TaskHeader';
import { UnsupportedModel } from '../shared/UnsupportedModel';
import { useOpenDashboard } from '../shared/useOpenDashboard';
import { WifiSettingsButton } from '../shared/WifiSettingsButton';

export function DirectConnectScreen(): ReactElement {
  const { t } = useTranslation();
  const header = (
    <TaskHeader
      title={t('directConnect.title')}
      subtitle={t('directConnect.subtitle')}
      articleId="directConnect"
    />
  );
  return (
    <LocalNetworkGate header={header}>
      <Screen header={header} footer={<WifiSettingsButton />}>
        <StationSearch />
      </Screen>
    </LocalNetworkGate>
  );
}

function StationSearch(): ReactElement {
  const { identity, isConnected } = useDirectConnect();
  const openDashboard = useOpenDashboard();
  // The user may be reading Help above this screen.
  const isFocused = useIsFocused();
  const serial = identity?.serial;
  useEffect(() => {
    if (serial && isConnected && isFocused) {
      openDashboard(serial);
    }
  }, [serial, isConnected, isFocused, openDashboard]);

  return identity && !findModel(identity.model) ? (
    <UnsupportedModel model={identity.model} />
  ) : (
    <AccessPointGuide />
  );
}

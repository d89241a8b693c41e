import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useCurrentStation } from '../../hooks/useStations';
import {
  useConnectionMode,
  useStationStatus,
} from '../../hooks/useStationStatus';
import { useLastSeenText } from '../../hooks/useTelemetry';
import { ConnectionBanner } from './ConnectionBanner';
import { formatLastSeen } from './connectionModel';
import { useLeaveDirectAction } from './useLeaveDirectAction';
import { useWifiSettingsAction } from './useWifiSettingsAction';

/** Says why the current station's values are not live and its controls are disabled. */
export function StationStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { serial } = useCurrentStation();
  const status = useStationStatus(serial);
  const mode = useConnectionMode(serial);

  switch (status) {
    case 'offline':
      return <OfflineBanner serial={serial} />;
    case 'unreachable':
      return mode === 'direct' ? (
        <AccessPointLostBanner />
      ) : (
        <ConnectionBanner />
      );
    case 'updating':
      return (
        <Banner
          icon={RefreshCw}
          title={t('components.connection.updatingTitle')}
          message={t('components.connection.updatingMessage')}
        />
      );
    // Connecting is brief: the header names it, and a banner would shift the layout twice.
    case 'connecting':
    case 'live':
      return null;
  }
}

function OfflineBanner({ serial }: { serial: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastSeen = formatLastSeen(useLastSeenText(serial), t);
  return (
    <Banner
      tone="secondary"
      icon={WifiOff}
      title={t('components.connection.offlineTitle')}
      message={t('components.connection.offlineMessage', { lastSeen })}
      actions={[
        {
          label: t('components.connection.whatToCheck'),
          onPress: () =>
            navigation.navigate('HelpArticle', { articleId: 'offline' }),
        },
        {
          label: t('common.useDirectConnect'),
          onPress: () => navigation.navigate('DirectConnect'),
        },
      ]}
    />
  );
}

function AccessPointLostBanner(): ReactElement {
  const { t } = useTranslation();
  const openWifiSettings = useWifiSettingsAction();
  const leaveDirect = useLeaveDirectAction();

  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('components.connection.directLostTitle')}
      message={t('components.connection.directLostMessage')}
      actions={[openWifiSettings, leaveDirect]}
    />
  );
}

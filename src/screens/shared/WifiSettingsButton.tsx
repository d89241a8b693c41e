import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useNativeServices } from '../../native/NativeServicesContext';
import { useOpenLink } from './useOpenLink';

export function WifiSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const openLink = useOpenLink();
  return (
    <Button
      icon={Wifi}
      // iOS permits no link to its Wi-Fi page.
      label={t(
        device.platform === 'ios'
          ? 'common.openSettings'
          : 'directConnect.guide.openWifiSettings',
      )}
      onPress={() => openLink(settings => settings.openWifiSettings())}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { useNativeServices } from '../../native/NativeServicesContext';
import { useOpenLink } from './useOpenLink';

/** iOS permits no link to its Wi-Fi page, so there the action opens, and names, the app's settings. */
export function useWifiSettingsAction(): Action {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const openLink = useOpenLink();
  return {
    label: t(
      device.platform === 'ios'
        ? 'common.openSettings'
        : 'common.openWifiSettings',
    ),
    onPress: () => openLink(settings => settings.openWifiSettings()),
  };
}

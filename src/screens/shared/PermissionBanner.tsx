import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/useNotifications';
import { useOpenLink } from './useOpenLink';

/** Shown while this phone may not display notifications. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alertSettings.permissionDenied.title')}
      message={t('alertSettings.permissionDenied.message')}
      actions={[
        {
          label: t('common.openSettings'),
          onPress: () =>
            openLink(settings => settings.openNotificationSettings()),
        },
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useReconnect, useServerProblem } from '../../hooks/useServerProblem';
import { useLeaveDirectAction } from './useLeaveDirectAction';

/** Says why this phone has no connection to the server, and offers a way on. Renders nothing otherwise. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useServerProblem();
  const reconnect = useReconnect();
  const leaveDirect = useLeaveDirectAction();

  if (problem === null) {
    return null;
  }
  if (problem === 'directMode') {
    return (
      <Banner
        icon={Wifi}
        title={t('components.connection.directModeTitle')}
        message={t('components.connection.directModeMessage')}
        actions={[leaveDirect]}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t(`components.connection.${problem}Title`)}
      message={t('components.connection.notLiveMessage')}
      actions={[
        {
          label: t('common.useDirectConnect'),
          onPress: () => navigation.navigate('DirectConnect'),
        },
        { label: t('components.retry'), onPress: reconnect },
      ]}
    />
  );
}

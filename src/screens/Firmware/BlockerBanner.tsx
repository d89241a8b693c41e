import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import {
  MIN_INSTALL_CHARGE_PCT,
  type InstallBlocker,
} from '../../domain/firmwareStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';

interface BlockerBannerProps {
  blocker: InstallBlocker;
  minAppVersion: string;
}

/** Says why Install or Retry is disabled, and what lifts that. */
export function BlockerBanner({
  blocker,
  minAppVersion,
}: BlockerBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const socPct = useTelemetry(
    useCurrentStation().serial,
    frame => frame.socPct,
  );
  const values = {
    minAppVersion,
    minCharge: formatter.formatQuantity(MIN_INSTALL_CHARGE_PCT, 'percent').text,
    charge: formatter.formatQuantity(socPct, 'percent').text,
  };
  const directConnect = {
    label: t('common.useDirectConnect'),
    onPress: () => navigation.navigate('DirectConnect'),
  };
  return (
    <Banner
      tone={blocker === 'connecting' ? 'secondary' : 'warning'}
      title={t(`firmware.blockers.${blocker}.title`, values)}
      message={t(`firmware.blockers.${blocker}.message`, values)}
      actions={blocker === 'offline' ? [directConnect] : []}
    />
  );
}

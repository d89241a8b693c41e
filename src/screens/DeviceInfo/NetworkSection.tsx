import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { ValueRow } from '../../components/ValueRow';
import { getSignalLevel } from '../../domain/wifi';
import { useFormatter } from '../../hooks/useFormatter';
import { useNetworkInfo } from '../../hooks/useNetworkInfo';
import type { Station } from '../../networking/generated/server';

/** Shown only while the station is connected remotely. */
export function NetworkSection({
  station,
}: {
  station: Station;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const network = useNetworkInfo(station);
  if (!network) {
    return null;
  }
  const level = getSignalLevel(network.rssiDbm);
  return (
    <>
      <SectionLabel label={t('deviceInfo.network.title')} />
      <ListGroup>
        <ValueRow label={t('deviceInfo.network.ssid')} value={network.ssid} />
        <ValueRow
          label={t('deviceInfo.network.signal')}
          tone={level === 'weak' ? 'warning' : 'primary'}
          value={t('deviceInfo.network.signalValue', {
            dbm: formatter.formatNumber(network.rssiDbm),
            level: t(`deviceInfo.network.levels.${level}`),
          })}
        />
        <ValueRow label={t('deviceInfo.network.ip')} value={network.ip} />
        <ValueRow label={t('deviceInfo.network.mac')} value={network.mac} />
      </ListGroup>
    </>
  );
}

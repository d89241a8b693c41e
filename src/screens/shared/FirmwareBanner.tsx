import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getJobPct } from '../../domain/firmwareProgress';
import { useFirmwareOverview } from '../../hooks/useFirmwareStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';

/** Links to Firmware while the current station has an available, running or failed update. */
export function FirmwareBanner(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const station = useCurrentStation();
  const { status } = useFirmwareOverview(station);
  const isRebooting = useStationStatus(station.serial) === 'updating';
  const openFirmware = (): void =>
    navigation.navigate('Firmware', { serial: station.serial });

  // `StationStatusBanner` already reports the reboot.
  if (isRebooting) {
    return null;
  }
  switch (status.type) {
    case 'available':
      return (
        <Banner
          tone="accent"
          icon={Download}
          title={t('firmware.banner.available')}
          onPress={openFirmware}
        />
      );
    case 'running':
      return (
        <Banner
          icon={Cpu}
          title={t('firmware.banner.running', {
            percent: formatter.formatQuantity(getJobPct(status.job), 'percent')
              .text,
          })}
          onPress={openFirmware}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          title={t('firmware.banner.failed')}
          onPress={openFirmware}
        />
      );
    default:
      return null;
  }
}

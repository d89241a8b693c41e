import { useNavigation } from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getActiveProfile } from '../../domain/profiles';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import { formatProfileRange } from '../shared/profileModel';

export function ProfileLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serial } = useCurrentStation();
  const isLive = useStationStatus(serial) === 'live';
  const profile = useTelemetry(serial, getActiveProfile);
  if (!profile) {
    return null;
  }
  const name = t(`chargingProfile.names.${profile.id}`);
  const label = t('dashboard.chargingProfile');
  const range = formatProfileRange(profile, t);
  return (
    <ListGroup>
      <ListRow
        aria-label={`${label}: ${name}, ${range}`}
        icon={BatteryCharging}
        tone={isLive ? 'accent' : 'secondary'}
        title={name}
        subtitle={`${label} · ${range}`}
        onPress={() => navigation.navigate('ChargingProfile', { serial })}
      />
    </ListGroup>
  );
}

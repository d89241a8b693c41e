import Lock from 'lucide-react-native/icons/lock';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiHigh from 'lucide-react-native/icons/wifi-high';
import WifiLow from 'lucide-react-native/icons/wifi-low';
import WifiZero from 'lucide-react-native/icons/wifi-zero';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { getSignalLevel } from '../../domain/wifi';
import type { WifiNetwork } from '../../networking/generated/station';

const SIGNAL_ICONS = {
  strong: Wifi,
  good: WifiHigh,
  fair: WifiLow,
  weak: WifiZero,
};

interface NetworkRowProps {
  network: WifiNetwork;
  isSelected: boolean;
  onPress: () => void;
}

export function NetworkRow({
  network: { ssid, rssiDbm, secured },
  isSelected,
  onPress,
}: NetworkRowProps): ReactElement {
  const { t } = useTranslation();
  const level = getSignalLevel(rssiDbm);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={t(
        secured ? 'addStation.wifi.secured' : 'addStation.wifi.open',
        {
          ssid,
          signal: t(`addStation.wifi.signal.${level}`),
        },
      )}
      leading={
        <View>
          <View style={styles.allBars}>
            <Icon icon={Wifi} tone="secondary" size={22} />
          </View>
          <Icon
            icon={SIGNAL_ICONS[level]}
            tone={isSelected ? 'accent' : 'primary'}
            size={22}
          />
        </View>
      }
      title={ssid}
      trailing={secured && <Icon icon={Lock} tone="secondary" size={18} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  allBars: { position: 'absolute', opacity: 0.3 },
});

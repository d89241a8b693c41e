import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useWifiSettingsAction } from './useWifiSettingsAction';

export function WifiSettingsButton(): ReactElement {
  return <Button icon={Wifi} {...useWifiSettingsAction()} />;
}

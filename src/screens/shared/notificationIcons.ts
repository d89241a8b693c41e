import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Cpu from 'lucide-react-native/icons/cpu';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { IconComponent } from '../../components/Icon';
import type { NotificationType } from '../../networking/generated/server';

const ICONS: Partial<Record<NotificationType, IconComponent>> = {
  lowCharge: BatteryLow,
  timeToEmpty: Hourglass,
  full: BatteryFull,
  highUse: Gauge,
  criticalTemperature: Thermometer,
  outage: ZapOff,
  offline: CloudOff,
  firmwareDone: Cpu,
  firmwareFailed: Cpu,
};

/** A type that a newer server adds gets the bell. */
export function getNotificationIcon(type: NotificationType): IconComponent {
  return ICONS[type] ?? Bell;
}

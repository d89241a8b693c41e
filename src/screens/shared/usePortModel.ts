import Car from 'lucide-react-native/icons/car';
import Plug from 'lucide-react-native/icons/plug';
import Usb from 'lucide-react-native/icons/usb';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../components/Icon';
import type { Reading } from '../../components/Reading';
import { showToast } from '../../components/showToast';
import type { Switch } from '../../components/Switch';
import { hasErrorCode } from '../../domain/ApiError';
import { usePortControl } from '../../hooks/useCommands';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import type { PortKey } from '../../networking/generated/server';

const PORT_ICONS: Record<PortKey, IconComponent> = {
  ac: Plug,
  v12: Car,
  usb: Usb,
};

interface PortModel {
  name: string;
  icon: IconComponent;
  /** The station reports the port as on, and that report is current. */
  isActive: boolean;
  /** Null unless this phone is waiting for the station to confirm. */
  requestedOn: boolean | null;
  reading: ComponentProps<typeof Reading>;
  control: ComponentProps<typeof Switch>;
}

/** One output group of the current station. Only the switch anticipates a command; the reading is the station's. */
export function usePortModel(key: PortKey): PortModel {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { serial } = useCurrentStation();
  const isLive = useStationStatus(serial) === 'live';
  const { isOn, requestedOn, isPending, switchPort } = usePortControl(
    serial,
    key,
  );
  const watts = useTelemetry(
    serial,
    ({ ports }) => ports.find(port => port.key === key)?.watts ?? null,
  );

  function showFailure(error: unknown): void {
    const isTimeout = hasErrorCode(error, 'command_timeout', 'command_expired');
    showToast(
      isTimeout ? t('ports.noResponse') : formatter.formatError(error),
      'error',
    );
  }

  const name = t(`ports.names.${key}`);
  const isActive = isLive && isOn === true;
  return {
    name,
    icon: PORT_ICONS[key],
    isActive,
    requestedOn,
    reading: {
      ...(isOn === false
        ? { value: t('ports.off') }
        : formatter.formatQuantity(watts, 'watts')),
      tone: isActive ? 'primary' : 'secondary',
    },
    control: {
      label: name,
      value: requestedOn ?? isOn ?? false,
      isPending,
      isDisabled: !isLive || isOn === null,
      onValueChange: on => void switchPort(on).catch(showFailure),
    },
  };
}

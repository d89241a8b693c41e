import Car from 'lucide-react-native/icons/car';
import HousePlug from 'lucide-react-native/icons/house-plug';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Sun from 'lucide-react-native/icons/sun';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../components/Icon';
import { Reading } from '../../components/Reading';
import { useFormatter } from '../../hooks/useFormatter';
import { useTelemetry } from '../../hooks/useTelemetry';
import type { InputSource } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import type { HeroPartProps } from './dashboardModel';
import { FlowArrow } from './FlowArrow';

const INPUT_ICONS: Record<InputSource, IconComponent> = {
  none: Unplug,
  mains: HousePlug,
  solar: Sun,
  vehicle: Car,
};

interface PowerReadingProps extends HeroPartProps {
  direction: 'in' | 'out';
  /** Beside the ring, the box has a fixed share of the width, so that changing digits move nothing. */
  isFlanking: boolean;
}

export function PowerReading({
  serial,
  isLive,
  direction,
  isFlanking,
}: PowerReadingProps): ReactElement {
  const { t } = useTranslation();
  const isInput = direction === 'in';
  const watts = useTelemetry(serial, ({ wattsIn, wattsOut }) =>
    Math.round(isInput ? wattsIn : wattsOut),
  );
  const inputSource = useTelemetry(serial, telemetry =>
    isInput ? telemetry.inputSource : null,
  );
  const power = useFormatter().formatQuantity(watts, 'watts');
  return (
    <View
      style={[styles.reading, isFlanking ? styles.flanking : styles.stacked]}
    >
      <Icon
        icon={inputSource ? INPUT_ICONS[inputSource] : PlugZap}
        tone="secondary"
      />
      <Reading {...power} label={t(`dashboard.${direction}`)} align="center" />
      <FlowArrow isFlowing={isLive && Boolean(watts)} />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', gap: spacing.xs },
  flanking: { flex: 1 },
  stacked: { flexGrow: 1, minWidth: '45%' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Reading } from '../../components/Reading';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { getNetWatts } from '../../domain/estimates';
import { useFormatter } from '../../hooks/useFormatter';
import { useTelemetry } from '../../hooks/useTelemetry';
import { getChargeWarning } from '../shared/warningModel';
import {
  getChargeTextSize,
  type HeroPartProps,
  selectRingMarkers,
} from './dashboardModel';

interface ChargeRingProps extends HeroPartProps {
  size: number;
  isReadingOutside: boolean;
}

export function ChargeRing({
  serial,
  isLive,
  size,
  isReadingOutside,
}: ChargeRingProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const socPct = useTelemetry(serial, telemetry => telemetry.socPct);
  const markers = useTelemetry(serial, selectRingMarkers) ?? [];
  const isLow = useTelemetry(serial, getChargeWarning) !== null;
  const charge = useFormatter().formatQuantity(socPct, 'percent');
  const liveTone = isLow ? 'warning' : 'accent';

  const readings = (
    <>
      <Reading
        {...charge}
        spoken={`${t('dashboard.charge')}: ${charge.spoken}`}
        size={getChargeTextSize(size, fontScale)}
        align="center"
      />
      <NetPower serial={serial} />
    </>
  );
  return (
    <View style={styles.centered}>
      <Ring
        percent={socPct ?? 0}
        size={size}
        markers={markers}
        tone={isLive ? liveTone : 'secondary'}
      >
        {!isReadingOutside && readings}
      </Ring>
      {isReadingOutside && readings}
    </View>
  );
}

function NetPower({ serial }: Pick<HeroPartProps, 'serial'>): ReactElement {
  const netWatts = useTelemetry(serial, telemetry =>
    Math.round(getNetWatts(telemetry)),
  );
  const { text, spoken } = useFormatter().formatNetWatts(netWatts);
  return (
    <Text aria-label={spoken} variant="captionStrong" tone="secondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/HeroCard';
import { RangeBar } from '../../components/RangeBar';
import { Reading } from '../../components/Reading';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import { useLayout } from '../../theme/useLayout';

export function OutputHero(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const { serial, ratedOutputW } = useCurrentStation();
  const isLive = useStationStatus(serial) === 'live';
  const wattsOut = useTelemetry(serial, telemetry =>
    Math.round(telemetry.wattsOut),
  );
  const loadPct = wattsOut === null ? null : (wattsOut / ratedOutputW) * 100;
  return (
    <HeroCard variant={isLive ? 'default' : 'muted'}>
      <Reading
        {...formatter.formatQuantity(wattsOut, 'watts')}
        label={t('ports.totalOutput')}
        size={isLargeText ? 'large' : 'hero'}
      />
      <RangeBar endPercent={Math.min(100, loadPct ?? 0)} />
      <Text variant="caption" tone="secondary">
        {t('ports.load', {
          load: formatter.formatQuantity(loadPct, 'percent').text,
          ratedOutput: formatter.formatQuantity(ratedOutputW, 'watts').text,
        })}
      </Text>
    </HeroCard>
  );
}

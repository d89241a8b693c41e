import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useTelemetry } from '../../hooks/useTelemetry';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { WarningLabel } from '../shared/WarningLabel';
import {
  getChargeWarning,
  getTemperatureWarning,
  WARNING_TONES,
} from '../shared/warningModel';
import {
  type HeroPartProps,
  selectMinutesToCutoff,
  selectTimeEstimate,
} from './dashboardModel';

interface HeroFooterProps extends HeroPartProps {
  capacityWh: number;
}

export function HeroFooter({
  serial,
  isLive,
  capacityWh,
}: HeroFooterProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Row style={isLargeText ? styles.stacked : styles.spread}>
      <TimeEstimate serial={serial} isLive={isLive} capacityWh={capacityWh} />
      <Temperature serial={serial} />
    </Row>
  );
}

/** An estimate from stale values would be wrong by their age, so none is shown. */
function TimeEstimate({
  serial,
  isLive,
  capacityWh,
}: HeroFooterProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const estimate = useTelemetry(serial, telemetry =>
    selectTimeEstimate(telemetry, capacityWh),
  );
  const minutesToCutoff = useTelemetry(serial, telemetry =>
    selectMinutesToCutoff(telemetry, capacityWh),
  );
  const warning = useTelemetry(serial, getChargeWarning);
  return (
    <View style={styles.estimate}>
      <Reading
        {...formatter.formatDuration(
          isLive && estimate ? estimate.minutes : null,
        )}
        label={t(`dashboard.${estimate?.label ?? 'timeToEmpty'}`)}
      />
      {isLive && minutesToCutoff !== null && (
        <Text variant="caption" tone="secondary">
          {t('dashboard.outputsStop', {
            duration: formatter.formatDuration(minutesToCutoff).text,
          })}
        </Text>
      )}
      {warning && <WarningLabel warning={warning} />}
    </View>
  );
}

function Temperature({ serial }: Pick<HeroPartProps, 'serial'>): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const tempC = useTelemetry(serial, telemetry => telemetry.tempC);
  const warning = getTemperatureWarning({ tempC });
  return (
    <View style={!isLargeText && styles.temperature}>
      <Reading
        {...useFormatter().formatTemperature(tempC)}
        label={t('dashboard.temperature')}
        tone={warning ? WARNING_TONES[warning] : 'primary'}
        align={isLargeText ? 'left' : 'right'}
      />
      {warning && <WarningLabel warning={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { alignItems: 'flex-start', justifyContent: 'space-between' },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    rowGap: spacing.md,
  },
  estimate: { flexShrink: 1 },
  temperature: { flexShrink: 1, alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dot } from '../../components/Dot';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getPowerFlow } from '../../domain/estimates';
import { useFormatter } from '../../hooks/useFormatter';
import { useLastSeenText, useTelemetry } from '../../hooks/useTelemetry';
import { formatLastSeen } from '../shared/connectionModel';
import type { HeroPartProps } from './dashboardModel';

interface HeroHeaderProps extends HeroPartProps {
  capacityWh: number;
}

export function HeroHeader({
  serial,
  isLive,
  capacityWh,
}: HeroHeaderProps): ReactElement {
  return (
    <Row isSpread>
      {isLive ? (
        <FlowLabel serial={serial} />
      ) : (
        <LastSeenLabel serial={serial} />
      )}
      <StoredEnergy serial={serial} capacityWh={capacityWh} />
    </Row>
  );
}

function FlowLabel({ serial }: Pick<HeroPartProps, 'serial'>): ReactElement {
  const { t } = useTranslation();
  const flow = useTelemetry(serial, getPowerFlow) ?? 'idle';
  const inputSource =
    useTelemetry(serial, telemetry => telemetry.inputSource) ?? 'none';
  return (
    <Row>
      <Dot tone="accent" />
      <Text variant="overline" tone="secondary">
        {t(`dashboard.flow.${flow}`)}
        {inputSource !== 'none' &&
          ` · ${t(`dashboard.inputSource.${inputSource}`)}`}
      </Text>
    </Row>
  );
}

function LastSeenLabel({
  serial,
}: Pick<HeroPartProps, 'serial'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="overline" tone="secondary">
      {formatLastSeen(useLastSeenText(serial), t)}
    </Text>
  );
}

function StoredEnergy({
  serial,
  capacityWh,
}: Omit<HeroHeaderProps, 'isLive'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const whRemaining = useTelemetry(serial, telemetry =>
    Math.round(telemetry.whRemaining),
  );
  return (
    <Text variant="caption" tone="secondary">
      {t('dashboard.energy', {
        remaining: formatter.formatQuantity(whRemaining, 'wattHours').value,
        capacity: formatter.formatQuantity(capacityWh, 'wattHours').text,
      })}
    </Text>
  );
}

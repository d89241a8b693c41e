import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { HistoryPeriod } from '../../networking/generated/server';
import { useLayout } from '../../theme/useLayout';
import { EnergyChart } from './EnergyChart';
import { describeGaps, formatEnergy, type ChartBar } from './historyModel';

interface ChartCardProps {
  bars: ChartBar[];
  period: HistoryPeriod;
}

/** The chart under the values of its selected bar, which is the latest one with data until the user picks another. */
export function ChartCard({
  bars,
  period,
}: ChartCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedBar =
    bars.find(bar => bar.key === selectedKey) ??
    bars.filter(bar => bar.energy).pop();
  const gapNote = describeGaps(bars, period, t);

  if (!selectedBar) {
    return null;
  }
  return (
    <Card>
      <BarReadout bar={selectedBar} />
      <EnergyChart
        bars={bars}
        selectedBar={selectedBar}
        onSelect={bar => setSelectedKey(bar.key)}
      />
      {gapNote !== null && (
        <Text variant="caption" tone="secondary">
          {gapNote}
        </Text>
      )}
    </Card>
  );
}

/** Always has the same number of lines, so that the chart does not move under a dragging finger. */
function BarReadout({ bar }: { bar: ChartBar }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const Values = isLargeText ? View : Row;

  function renderValue(direction: 'in' | 'out', wh: number): ReactElement {
    return (
      <Text tone="secondary">
        <Text
          variant="bodyStrong"
          tone={direction === 'in' ? 'accent' : 'info'}
        >
          {formatEnergy(wh, formatter).text}
        </Text>
        {` ${t(`history.${direction}`)}`}
      </Text>
    );
  }

  return (
    <View accessible>
      <Text variant="bodyStrong">{bar.label}</Text>
      {bar.energy ? (
        <Values>
          {renderValue('in', bar.energy.whIn)}
          {!isLargeText && <Text tone="secondary">·</Text>}
          {renderValue('out', bar.energy.whOut)}
        </Values>
      ) : (
        <Text tone="secondary">
          {t('history.noData')}
          {isLargeText && '\n '}
        </Text>
      )}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../components/Text';
import { useSeekGesture } from '../../components/useSeekGesture';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/tokens';
import { TimeLabels, ValueLabels } from './ChartAxes';
import { createValueAxis } from './chartLayout';
import { ChartPlot, PLOT_HEIGHT } from './ChartPlot';
import { describeEnergy, type ChartBar } from './historyModel';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface EnergyChartProps {
  bars: ChartBar[];
  selectedBar: ChartBar;
  onSelect: (bar: ChartBar) => void;
}

/** Selects a bar by tap, by horizontal drag, or by a screen reader's adjust gesture. */
export function EnergyChart({
  bars,
  selectedBar,
  onSelect,
}: EnergyChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const axis = createValueAxis(bars, formatter);
  const selectedIndex = bars.indexOf(selectedBar);
  const lastIndex = bars.map(bar => bar.isFuture).lastIndexOf(false);

  function selectIndex(index: number): void {
    const bar = bars[Math.max(0, Math.min(lastIndex, index))];
    if (bar) {
      onSelect(bar);
    }
  }

  const gesture = useSeekGesture(x =>
    selectIndex(Math.floor((x / plotWidth) * bars.length)),
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('history.chart')}
      aria-valuemin={1}
      aria-valuemax={bars.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={`${selectedBar.label}: ${describeEnergy(selectedBar, 'spoken', formatter, t)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      style={styles.chart}
    >
      <Text variant="caption" tone="secondary">
        {t(`format.units.${axis.unit}`)}
      </Text>
      <View style={styles.body}>
        <ValueLabels axis={axis} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="chart-plot"
            collapsable={false}
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {plotWidth > 0 && (
              <>
                <ChartPlot
                  bars={bars}
                  axis={axis}
                  width={plotWidth}
                  selectedIndex={selectedIndex}
                />
                <TimeLabels
                  bars={bars}
                  plotWidth={plotWidth}
                  selectedIndex={selectedIndex}
                />
              </>
            )}
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  body: { flexDirection: 'row', gap: spacing.xs },
  plot: { flex: 1, minHeight: PLOT_HEIGHT },
});

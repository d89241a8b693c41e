import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { getLabelStep, type ValueAxis } from './chartLayout';
import { getPlotY, PLOT_HEIGHT } from './ChartPlot';
import type { ChartBar } from './historyModel';

/** An upper estimate of the average character width of a caption, before font scaling. */
const CHARACTER_WIDTH = typography.caption.fontSize * 0.68;

/** The labels are native text, not SVG text, so that they follow the system's font size. */
function useLabelSize(labels: string[]): { width: number; height: number } {
  const { fontScale } = useWindowDimensions();
  const characterCount = Math.max(...labels.map(label => label.length));
  return {
    width: (characterCount * CHARACTER_WIDTH + spacing.xs) * fontScale,
    height: typography.caption.lineHeight * fontScale,
  };
}

export function ValueLabels({ axis }: { axis: ValueAxis }): ReactElement {
  const { width, height } = useLabelSize(axis.ticks.map(tick => tick.label));
  return (
    <View style={{ width, height: PLOT_HEIGHT }}>
      {axis.ticks.map(({ wh, label }) => (
        <Text
          key={wh}
          variant="caption"
          tone="secondary"
          style={[styles.label, { top: getPlotY(wh, axis) - height / 2 }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

interface TimeLabelsProps {
  bars: ChartBar[];
  plotWidth: number;
  selectedIndex: number;
}

/** Centers a label under every Nth bar, with N as small as the text size allows. */
export function TimeLabels({
  bars,
  plotWidth,
  selectedIndex,
}: TimeLabelsProps): ReactElement {
  const { width, height } = useLabelSize(bars.map(bar => bar.axisLabel));
  const slotWidth = plotWidth / bars.length;
  const step = getLabelStep(slotWidth, width + spacing.xs / 2);
  return (
    <View style={{ height, marginTop: spacing.xs }}>
      {bars.map(({ key, axisLabel }, index) => {
        const left = (index + 0.5) * slotWidth - width / 2;
        const fitsCard = left + width <= plotWidth + spacing.md;
        return (
          index % step === 0 &&
          fitsCard && (
            <Text
              key={key}
              variant="caption"
              tone={index === selectedIndex ? 'primary' : 'secondary'}
              align="center"
              style={[styles.label, { left, width }]}
            >
              {axisLabel}
            </Text>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });

import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { useEasedValue } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import type { ValueAxis } from './chartLayout';
import type { ChartBar } from './historyModel';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export const PLOT_HEIGHT = 212;
const BASELINE_Y = PLOT_HEIGHT - spacing.xs;
const MAX_BAR_HEIGHT = BASELINE_Y - spacing.sm;
/** A measured zero keeps a colored stub, unlike the grey dash of no data. */
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 14;
const DASH_Y = BASELINE_Y - spacing.md;

/** Returns the distance of `wh` from the top of the plot. */
export function getPlotY(wh: number, { maxWh }: ValueAxis): number {
  return BASELINE_Y - (wh / maxWh) * MAX_BAR_HEIGHT;
}

interface ChartPlotProps {
  bars: ChartBar[];
  axis: ValueAxis;
  width: number;
  selectedIndex: number;
}

export function ChartPlot({
  bars,
  axis,
  width,
  selectedIndex,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.34);
  const pairGap = Math.min(2, slotWidth * 0.06);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={selectedIndex * slotWidth}
        width={slotWidth}
        height={PLOT_HEIGHT}
        rx={Math.min(spacing.sm, slotWidth / 3)}
        fill={colors.tint.secondary}
      />
      {axis.ticks.map(({ wh }) => (
        <Line
          key={wh}
          x2={width}
          y1={getPlotY(wh, axis)}
          y2={getPlotY(wh, axis)}
          stroke={colors.border}
          strokeDasharray={[3, 4]}
        />
      ))}
      {bars.map(({ energy, isFuture }, index) => {
        const centerX = (index + 0.5) * slotWidth;
        // The index is the key, so that a bar eases to its value in the next period.
        return energy ? (
          <G key={index} testID="energy-bar">
            <Bar
              x={centerX - pairGap / 2 - barWidth}
              width={barWidth}
              height={BASELINE_Y - getPlotY(energy.whIn, axis)}
              color={colors.graphic.accent}
            />
            <Bar
              x={centerX + pairGap / 2}
              width={barWidth}
              height={BASELINE_Y - getPlotY(energy.whOut, axis)}
              color={colors.graphic.info}
            />
          </G>
        ) : (
          !isFuture && (
            <Line
              key={index}
              testID="no-data-dash"
              x1={centerX - Math.min(4, slotWidth / 5)}
              x2={centerX + Math.min(4, slotWidth / 5)}
              y1={DASH_Y}
              y2={DASH_Y}
              stroke={colors.graphic.secondary}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          )
        );
      })}
    </Svg>
  );
}

interface BarProps {
  x: number;
  width: number;
  height: number;
  color: string;
}

function Bar({ x, width, height, color }: BarProps): ReactElement {
  const easedHeight = useEasedValue(Math.max(MIN_BAR_HEIGHT, height));
  const animatedProps = useAnimatedProps(() => ({
    y: BASELINE_Y - easedHeight.get(),
    height: easedHeight.get(),
  }));
  return (
    <AnimatedRect
      x={x}
      width={width}
      rx={Math.min(3, width / 2)}
      fill={color}
      animatedProps={animatedProps}
    />
  );
}

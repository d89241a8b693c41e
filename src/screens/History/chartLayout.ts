import { scaleLinear } from 'd3-scale';

import type { Formatter } from '../../i18n/Formatter';
import { WH_PER_KWH, type ChartBar } from './historyModel';

const TICK_COUNT = 4;
/** An idle station still gets an axis with whole numbers. */
const MIN_AXIS_WH = 4;
/** Steps that divide a day or a month into familiar parts. */
const LABEL_STEPS = [1, 2, 3, 6, 12];

export interface ValueAxis {
  unit: 'wattHours' | 'kilowattHours';
  /** From 0 up. The last tick is at or above every bar. */
  ticks: { wh: number; label: string }[];
  maxWh: number;
}

export function createValueAxis(
  bars: ChartBar[],
  formatter: Formatter,
): ValueAxis {
  const peakWh = Math.max(
    MIN_AXIS_WH,
    ...bars.flatMap(({ energy }) => (energy ? [energy.whIn, energy.whOut] : 0)),
  );
  const tickValues = scaleLinear()
    .domain([0, peakWh])
    .nice(TICK_COUNT)
    .ticks(TICK_COUNT);
  const divisor = peakWh < WH_PER_KWH ? 1 : WH_PER_KWH;
  return {
    unit: divisor === 1 ? 'wattHours' : 'kilowattHours',
    ticks: tickValues.map(wh => ({
      wh,
      label: formatter.formatNumber(wh / divisor, 1),
    })),
    maxWh: Math.max(peakWh, ...tickValues),
  };
}

/** Returns N such that a label on every Nth bar leaves each one `labelWidth`. */
export function getLabelStep(slotWidth: number, labelWidth: number): number {
  const minStep = Math.ceil(labelWidth / slotWidth);
  return LABEL_STEPS.find(step => step >= minStep) ?? minStep;
}

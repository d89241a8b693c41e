import type { Telemetry } from '../networking/generated/server';

/** Net power at or below this value is idle and gives no estimate. */
const IDLE_NET_WATTS = 5;

export type PowerFlow = 'charging' | 'discharging' | 'idle';

type PowerValues = Pick<Telemetry, 'wattsIn' | 'wattsOut'>;
type EstimateInput = PowerValues &
  Pick<Telemetry, 'whRemaining' | 'maxChargePct' | 'minDischargePct'>;

/** Whole minutes; null when the estimate does not apply. */
export interface Estimates {
  minutesToEmpty: number | null;
  minutesToFull: number | null;
  /** The time until the station cuts its outputs at the discharge floor. */
  minutesToCutoff: number | null;
}

export function getNetWatts({ wattsIn, wattsOut }: PowerValues): number {
  return wattsIn - wattsOut;
}

export function getPowerFlow(power: PowerValues): PowerFlow {
  const netWatts = getNetWatts(power);
  if (Math.abs(netWatts) <= IDLE_NET_WATTS) {
    return 'idle';
  }
  return netWatts > 0 ? 'charging' : 'discharging';
}

export function getEstimates(
  input: EstimateInput,
  capacityWh: number,
): Estimates {
  const flow = getPowerFlow(input);
  const getMinutes = (energyWh: number): number =>
    Math.round((energyWh / Math.abs(getNetWatts(input))) * 60);
  const whToCeiling =
    (capacityWh * input.maxChargePct) / 100 - input.whRemaining;
  const whToFloor =
    input.whRemaining - (capacityWh * input.minDischargePct) / 100;

  return {
    minutesToEmpty:
      flow === 'discharging' ? getMinutes(input.whRemaining) : null,
    minutesToCutoff:
      flow === 'discharging' ? getMinutes(Math.max(0, whToFloor)) : null,
    minutesToFull:
      flow === 'charging' && whToCeiling > 0 ? getMinutes(whToCeiling) : null,
  };
}

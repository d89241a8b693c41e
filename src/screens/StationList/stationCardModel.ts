import type { TFunction } from 'i18next';

import {
  getEstimates,
  getNetWatts,
  getPowerFlow,
  type PowerFlow,
} from '../../domain/estimates';
import type { FormattedValue, Formatter } from '../../i18n/Formatter';
import type { Telemetry } from '../../networking/generated/server';
import type { Tone } from '../../theme/colors';
import {
  getChargeWarning,
  getTemperatureWarning,
  type Warning,
  WARNING_TONES,
} from '../shared/warningModel';

/** Only what a card shows, so that a change to any other value does not render it. */
interface CardValues {
  socPct: number;
  netWatts: number;
  flow: PowerFlow;
  /** To full while charging; to the cutoff, which is empty for a floor of 0, while discharging. */
  remainingMinutes: number | null;
  hasFloor: boolean;
  warning: Warning | null;
}

interface CardModel {
  tone: Tone;
  warning: Warning | null;
  charge: FormattedValue;
  netPower: FormattedValue;
  caption: Pick<FormattedValue, 'text' | 'spoken'>;
}

export function selectCardValues(
  telemetry: Telemetry,
  capacityWh: number,
): CardValues {
  const { minutesToFull, minutesToCutoff } = getEstimates(
    telemetry,
    capacityWh,
  );
  return {
    remainingMinutes: minutesToFull ?? minutesToCutoff,
    hasFloor: telemetry.minDischargePct > 0,
    socPct: telemetry.socPct,
    netWatts: Math.round(getNetWatts(telemetry)),
    flow: getPowerFlow(telemetry),
    warning: getTemperatureWarning(telemetry) ?? getChargeWarning(telemetry),
  };
}

function formatOutlook(
  values: CardValues,
  formatter: Formatter,
  t: TFunction,
): CardModel['caption'] {
  if (values.remainingMinutes === null) {
    const text = t(`dashboard.flow.${values.flow}`);
    return { text, spoken: text };
  }
  const dischargeKey = values.hasFloor
    ? 'dashboard.outputsStop'
    : 'stationList.emptyIn';
  const key = values.flow === 'charging' ? 'stationList.fullIn' : dischargeKey;
  const { text, spoken } = formatter.formatDuration(values.remainingMinutes);
  return {
    text: t(key, { duration: text }),
    spoken: t(key, { duration: spoken }),
  };
}

/** `lastSeen` is null while the values are live. Otherwise it replaces the estimate, and all is gray. */
export function createCardModel(
  values: CardValues | null,
  lastSeen: string | null,
  formatter: Formatter,
  t: TFunction,
): CardModel {
  const readings = {
    charge: formatter.formatQuantity(values?.socPct ?? null, 'percent'),
    netPower: formatter.formatNetWatts(values?.netWatts ?? null),
  };
  if (!values || lastSeen !== null) {
    const text = lastSeen ?? '';
    return {
      ...readings,
      tone: 'secondary',
      warning: null,
      caption: { text, spoken: text },
    };
  }
  return {
    ...readings,
    tone: values.warning ? WARNING_TONES[values.warning] : 'accent',
    warning: values.warning,
    caption: formatOutlook(values, formatter, t),
  };
}

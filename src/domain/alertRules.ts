import { boolean, object, string, type ObjectSchema } from 'yup';

import type {
  AlertRule,
  AlertRuleUpdate,
  AlertType,
} from '../networking/generated/server';

export type ThresholdType = 'lowCharge' | 'timeToEmpty' | 'highUse';

/** A rule as the form holds it. `thresholdText` is empty for a rule without a threshold. */
export interface RuleInput {
  enabled: boolean;
  thresholdText: string;
}

export type RuleInputs = Record<AlertType, RuleInput>;

export interface AlertSettings {
  rules: RuleInputs;
  emailAlertsEnabled: boolean;
}

export function hasThreshold(type: AlertType): type is ThresholdType {
  return type === 'lowCharge' || type === 'timeToEmpty' || type === 'highUse';
}

export function getThresholdRange(
  type: ThresholdType,
  ratedOutputW: number,
): { min: number; max: number } {
  return {
    min: 1,
    max: { lowCharge: 99, timeToEmpty: 1440, highUse: ratedOutputW }[type],
  };
}

/** Reads a whole number as people type it: `20 %`, `20,0`, `1,200` or `1 200`. Returns null for anything else. */
export function parseThreshold(text: string): number | null {
  const match =
    /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,]0{0,2})?(?:%|w|min)?$/i.exec(
      text.replace(/\s/g, ''),
    );
  return match?.[1] ? Number(match[1].replace(/\D/g, '')) : null;
}

/** The threshold of a disabled rule is not checked, since it is not sent. */
export function createAlertSettingsSchema(
  ratedOutputW: number,
): ObjectSchema<AlertSettings> {
  function createRuleSchema(type: AlertType): ObjectSchema<RuleInput> {
    return object({
      enabled: boolean().required(),
      thresholdText: string()
        .defined()
        .test((text, { parent }) => {
          if (!hasThreshold(type) || !(parent as RuleInput).enabled) {
            return true;
          }
          const threshold = parseThreshold(text);
          const { min, max } = getThresholdRange(type, ratedOutputW);
          return threshold !== null && threshold >= min && threshold <= max;
        }),
    });
  }

  return object({
    emailAlertsEnabled: boolean().required(),
    rules: object({
      lowCharge: createRuleSchema('lowCharge'),
      timeToEmpty: createRuleSchema('timeToEmpty'),
      full: createRuleSchema('full'),
      highUse: createRuleSchema('highUse'),
      criticalTemperature: createRuleSchema('criticalTemperature'),
      outage: createRuleSchema('outage'),
      offline: createRuleSchema('offline'),
    }),
  });
}

/** The server lists one rule of each type. */
export function getRuleInputs(rules: AlertRule[]): RuleInputs {
  return Object.fromEntries(
    rules.map(({ type, enabled, threshold }) => [
      type,
      { enabled, thresholdText: String(threshold ?? '') },
    ]),
  ) as RuleInputs;
}

/** Lists only the edited rules, so that a save keeps what another phone changed in the others. */
export function getRuleUpdates(
  saved: RuleInputs,
  edited: RuleInputs,
): AlertRuleUpdate[] {
  return (Object.keys(edited) as AlertType[]).flatMap(type => {
    const { enabled, thresholdText } = edited[type];
    const isEdited =
      enabled !== saved[type].enabled ||
      thresholdText !== saved[type].thresholdText;
    return isEdited
      ? {
          type,
          enabled,
          threshold: enabled ? parseThreshold(thresholdText) : null,
        }
      : [];
  });
}

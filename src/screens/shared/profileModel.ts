import type { TFunction } from 'i18next';

import type { ProfileCommand } from '../../networking/generated/server';

export function formatProfileRange(
  { minDischargePct, maxChargePct }: ProfileCommand,
  t: TFunction,
): string {
  return t('chargingProfile.range', {
    floor: minDischargePct,
    ceiling: maxChargePct,
  });
}

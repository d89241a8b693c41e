import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '../../components/FieldMessage';
import { Slider } from '../../components/Slider';
import {
  CEILING_RANGE_PCT,
  FLOOR_RANGE_PCT,
  isValidProfile,
  MIN_PROFILE_SPAN_PCT,
} from '../../domain/profiles';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import type { ProfileCommand } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';

const STEP_PCT = 5;

interface CustomLimitsProps {
  profile: ProfileCommand;
  isDisabled: boolean;
  onChange: (profile: ProfileCommand) => void;
}

export function CustomLimits({
  profile,
  isDisabled,
  onChange,
}: CustomLimitsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { capacityWh } = useCurrentStation();
  const usableWh =
    (capacityWh * (profile.maxChargePct - profile.minDischargePct)) / 100;
  const slider = {
    step: STEP_PCT,
    unit: t('format.units.percent'),
    isDisabled,
  };
  return (
    <View style={styles.limits}>
      <Slider
        {...slider}
        {...CEILING_RANGE_PCT}
        label={t('chargingProfile.ceiling')}
        value={profile.maxChargePct}
        onValueChange={maxChargePct => onChange({ ...profile, maxChargePct })}
      />
      <Slider
        {...slider}
        {...FLOOR_RANGE_PCT}
        label={t('chargingProfile.floor')}
        value={profile.minDischargePct}
        onValueChange={minDischargePct =>
          onChange({ ...profile, minDischargePct })
        }
      />
      <FieldMessage
        hint={t('chargingProfile.usable', {
          energy: formatter.formatQuantity(usableWh, 'wattHours').text,
          floor: formatter.formatQuantity(profile.minDischargePct, 'percent')
            .text,
        })}
        error={
          isValidProfile(profile)
            ? undefined
            : t('chargingProfile.spanTooSmall', {
                span: formatter.formatQuantity(MIN_PROFILE_SPAN_PCT, 'percent')
                  .text,
              })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  limits: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { TextField } from '../../components/TextField';
import {
  getThresholdRange,
  hasThreshold,
  type AlertSettings,
  type ThresholdType,
} from '../../domain/alertRules';
import { useFormatter } from '../../hooks/useFormatter';
import type { AlertType } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { getNotificationIcon } from '../shared/notificationIcons';

interface RuleFieldProps<Type> {
  type: Type;
  ratedOutputW: number;
  /** True during a save, whose result would overwrite an edit. */
  isLocked: boolean;
}

export function RuleField({
  type,
  ...fieldProps
}: RuleFieldProps<Exclude<AlertType, 'criticalTemperature'>>): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<AlertSettings>();
  const { field } = useController<AlertSettings, `rules.${AlertType}.enabled`>({
    name: `rules.${type}.enabled`,
  });
  const title = t(`alertSettings.rules.${type}.title`);

  function switchRule(enabled: boolean): void {
    field.onChange(enabled);
    if (type === 'outage' && enabled) {
      // A power cut that takes the router down shows only as silence.
      setValue('rules.offline.enabled', true, { shouldDirty: true });
    }
  }

  return (
    <View>
      <ListRow
        icon={getNotificationIcon(type)}
        tone={field.value ? 'accent' : 'secondary'}
        title={title}
        subtitle={t(`alertSettings.rules.${type}.description`)}
        trailing={
          <Switch
            label={title}
            value={field.value}
            isDisabled={fieldProps.isLocked}
            onValueChange={switchRule}
          />
        }
      />
      {field.value && hasThreshold(type) && (
        <ThresholdField type={type} {...fieldProps} />
      )}
    </View>
  );
}

function ThresholdField({
  type,
  ratedOutputW,
  isLocked,
}: RuleFieldProps<ThresholdType>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController<
    AlertSettings,
    `rules.${AlertType}.thresholdText`
  >({
    name: `rules.${type}.thresholdText`,
  });
  const { min, max } = getThresholdRange(type, ratedOutputW);

  return (
    <View style={styles.threshold}>
      <TextField
        ref={field.ref}
        label={t(`alertSettings.thresholds.${type}.label`)}
        unit={t(`alertSettings.thresholds.${type}.unit`)}
        inputMode="numeric"
        returnKeyType="done"
        readOnly={isLocked}
        value={field.value}
        error={
          fieldState.error &&
          t('alertSettings.thresholdInvalid', {
            min,
            max: formatter.formatNumber(max),
          })
        }
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  threshold: { paddingBottom: spacing.md },
});

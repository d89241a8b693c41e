import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/showToast';
import {
  createAlertSettingsSchema,
  type AlertSettings,
} from '../../domain/alertRules';
import { CRITICAL_TEMPERATURE_C } from '../../domain/temperature';
import { useSaveAlertSettings } from '../../hooks/useAlertSettings';
import { useFormatter } from '../../hooks/useFormatter';
import type { Station } from '../../networking/generated/server';
import { DiscardGuard } from '../shared/DiscardGuard';
import { getNotificationIcon } from '../shared/notificationIcons';
import { PermissionBanner } from '../shared/PermissionBanner';
import { DeliverySection } from './DeliverySection';
import { RuleField } from './RuleField';

interface AlertSettingsFormProps {
  header: ReactElement;
  station: Station;
  savedSettings: AlertSettings;
}

export function AlertSettingsForm({
  header,
  station,
  savedSettings,
}: AlertSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { ratedOutputW } = station;
  const saveSettings = useSaveAlertSettings(station.id, savedSettings);
  const form = useForm<AlertSettings>({
    // A refetch updates the fields that the user has not edited.
    values: savedSettings,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: 'onChange',
    resolver: yupResolver(createAlertSettingsSchema(ratedOutputW)),
  });
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(settings =>
    saveSettings.mutate(settings, {
      onSuccess: storedSettings => {
        form.reset(storedSettings, { keepDirtyValues: false });
        showToast(t('alertSettings.saved'), 'success');
      },
    }),
  );
  const fieldProps = { ratedOutputW, isLocked: saveSettings.isPending };

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={
          <>
            <FieldMessage
              error={
                saveSettings.isError
                  ? formatter.formatError(saveSettings.error)
                  : undefined
              }
            />
            <Button
              label={t('common.save')}
              isDisabled={!isDirty}
              isLoading={saveSettings.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <PermissionBanner />
        <SectionLabel label={t('alertSettings.sections.battery')} />
        <ListGroup>
          <RuleField type="lowCharge" {...fieldProps} />
          <RuleField type="timeToEmpty" {...fieldProps} />
          <RuleField type="full" {...fieldProps} />
        </ListGroup>
        <SectionLabel label={t('alertSettings.sections.power')} />
        <ListGroup>
          <RuleField type="highUse" {...fieldProps} />
          <RuleField type="outage" {...fieldProps} />
          <RuleField type="offline" {...fieldProps} />
          <ListRow
            icon={getNotificationIcon('criticalTemperature')}
            title={t('alertSettings.rules.criticalTemperature.title')}
            subtitle={t('alertSettings.rules.criticalTemperature.description', {
              temperature: formatter.formatTemperature(CRITICAL_TEMPERATURE_C)
                .text,
            })}
          />
        </ListGroup>
        <DeliverySection isLocked={saveSettings.isPending} />
      </Screen>
      <DiscardGuard
        hasChanges={isDirty}
        message={t('alertSettings.unsavedChanges')}
      />
    </FormProvider>
  );
}

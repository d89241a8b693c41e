import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import type { AlertSettings } from '../../domain/alertRules';
import { usePreference } from '../../hooks/usePreference';
import { useUser } from '../../hooks/useUser';
import { useNativeServices } from '../../native/NativeServicesContext';
import { useOpenLink } from '../shared/useOpenLink';

/** The email switch is saved with the form. The background switch belongs to this phone and applies at once. */
export function DeliverySection({
  isLocked,
}: {
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const openLink = useOpenLink();
  const user = useUser();
  const { field } = useController<AlertSettings, 'emailAlertsEnabled'>({
    name: 'emailAlertsEnabled',
  });
  const [isBackgroundEnabled, setIsBackgroundEnabled] = usePreference(
    'isBackgroundAlertsEnabled',
  );
  const isAndroid = device.platform === 'android';

  return (
    <>
      <SectionLabel label={t('alertSettings.sections.delivery')} />
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('alertSettings.email.title')}
          subtitle={t('alertSettings.email.description')}
          trailing={
            <Switch
              label={t('alertSettings.email.title')}
              value={field.value}
              isDisabled={isLocked}
              onValueChange={field.onChange}
            />
          }
        />
        {isAndroid && (
          <ListRow
            icon={Smartphone}
            title={t('alertSettings.background.title')}
            subtitle={t('alertSettings.background.description')}
            trailing={
              <Switch
                label={t('alertSettings.background.title')}
                value={isBackgroundEnabled}
                onValueChange={setIsBackgroundEnabled}
              />
            }
          />
        )}
        {isAndroid && isBackgroundEnabled && (
          <ListRow
            icon={BatteryCharging}
            title={t('alertSettings.batteryOptimization.title')}
            subtitle={t('alertSettings.batteryOptimization.description')}
            onPress={() =>
              openLink(settings => settings.openBatteryOptimizationSettings())
            }
          />
        )}
      </ListGroup>
      <Text variant="caption" tone="secondary">
        {t('alertSettings.email.recipient', { email: user?.email ?? '' })}
      </Text>
      {!isAndroid && (
        <Text variant="caption" tone="secondary">
          {t('alertSettings.iosNote')}
        </Text>
      )}
    </>
  );
}

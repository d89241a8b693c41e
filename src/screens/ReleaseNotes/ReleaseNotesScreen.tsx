import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useNativeServices } from '../../native/NativeServicesContext';
import type { ScreenProps } from '../../routes/params';

export function ReleaseNotesScreen({
  navigation,
}: ScreenProps<'ReleaseNotes'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.releaseNotes')}
          onBack={navigation.goBack}
        />
      }
    >
      {t('settings.releases', { returnObjects: true }).map(
        ({ version, changes }) => (
          <Card key={version}>
            <Row isSpread>
              <Text role="heading" variant="heading">
                {t('settings.versionNumber', { version })}
              </Text>
              {version === device.appVersion && (
                <Badge tone="accent" label={t('settings.installed')} />
              )}
            </Row>
            {changes.map(change => (
              <Row key={change} gap="md">
                <Icon icon={Check} tone="accent" size={18} />
                <Text style={styles.change}>{change}</Text>
              </Row>
            ))}
          </Card>
        ),
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  change: { flex: 1 },
});

import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { Logo } from '../components/illustrations/Logo';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useUser } from '../hooks/useUser';
import { useNativeServices } from '../native/NativeServicesContext';
import { spacing } from '../theme/tokens';

const MENU_ITEMS = [
  { routeName: 'StationList', icon: BatteryCharging },
  { routeName: 'Alerts', icon: Bell },
  { routeName: 'DirectConnect', icon: Wifi },
  { routeName: 'Help', icon: CircleQuestionMark },
  { routeName: 'Settings', icon: Settings },
] as const;

/** The drawer opens only from Station List, which is therefore always the current item. */
export function DrawerMenu({
  navigation,
}: Pick<DrawerContentComponentProps, 'navigation'>): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const isOpen = useDrawerStatus() === 'open';
  const user = useUser();

  useEffect(() => {
    if (!user && isOpen) {
      navigation.closeDrawer();
    }
  }, [user, isOpen, navigation]);

  if (!user) {
    return null;
  }

  function openScreen(screen: (typeof MENU_ITEMS)[number]['routeName']): void {
    navigation.closeDrawer();
    navigation.navigate('Main', { screen });
  }

  return (
    // A phone ignores `aria-*` on SafeAreaView: only View converts them.
    <View
      role="navigation"
      aria-label={t('drawer.label')}
      aria-hidden={!isOpen}
      style={styles.menu}
    >
      <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.menu}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row gap="md" style={styles.brand}>
            <Logo size={36} />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
          <View accessible>
            <Text variant="overline" tone="secondary">
              {t('drawer.signedInAs')}
            </Text>
            <Text variant="bodyStrong">{user.email}</Text>
          </View>
          <Divider />
          <View style={styles.menu}>
            {MENU_ITEMS.map(({ routeName, icon }) => (
              <ListRow
                key={routeName}
                title={t(`drawer.${routeName}`)}
                icon={icon}
                tone={routeName === 'StationList' ? 'accent' : 'secondary'}
                trailing={null}
                onPress={() => openScreen(routeName)}
              />
            ))}
          </View>
          <Text variant="caption" tone="secondary">
            {t('settings.versionNumber', { version: device.appVersion })}
          </Text>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  brand: { flexWrap: 'wrap' },
});

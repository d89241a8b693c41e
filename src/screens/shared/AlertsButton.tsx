import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dot } from '../../components/Dot';
import { IconButton } from '../../components/IconButton';
import { useHasUnreadNotifications } from '../../hooks/useNotifications';
import { spacing } from '../../theme/tokens';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotifications();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnread ? 'alerts.titleUnread' : 'alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {hasUnread && (
        <View style={styles.unreadDot}>
          <Dot tone="danger" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
});

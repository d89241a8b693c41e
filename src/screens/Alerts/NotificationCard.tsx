import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { getNotificationSeverity } from '../../domain/notificationSeverity';
import { useFormatter } from '../../hooks/useFormatter';
import type { Notification } from '../../networking/generated/server';
import { useLayout } from '../../theme/useLayout';
import { getNotificationIcon } from '../shared/notificationIcons';

const SEVERITY_TONES = {
  critical: 'danger',
  warning: 'warning',
  info: 'accent',
} as const;

interface NotificationCardProps {
  notification: Notification;
  /** Undefined while the station is not in the list. */
  serial: string | undefined;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  serial,
}: NotificationCardProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const { type, title, body, createdAt } = notification;
  const time = formatter.formatDate(createdAt, {
    hour: 'numeric',
    minute: '2-digit',
  });

  return (
    <SpringPressable
      aria-label={`${title}, ${time}. ${body}`}
      disabled={!serial}
      onPress={() => serial && navigation.navigate('Dashboard', { serial })}
    >
      <Card style={!isLargeText && styles.horizontal}>
        <IconTile
          icon={getNotificationIcon(type)}
          tone={SEVERITY_TONES[getNotificationSeverity(type)]}
        />
        <View style={!isLargeText && styles.texts}>
          <Row isSpread>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="secondary">
              {time}
            </Text>
          </Row>
          <Text tone="secondary">{body}</Text>
        </View>
      </Card>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
  texts: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cpu from 'lucide-react-native/icons/cpu';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconComponent } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useCurrentStation } from '../../hooks/useStations';
import { useConnectionMode } from '../../hooks/useStationStatus';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const LINKS = [
  { route: 'History', icon: ChartColumn, needsServer: true },
  { route: 'AlertSettings', icon: Bell, needsServer: true },
  { route: 'Firmware', icon: Cpu, needsServer: false },
  { route: 'DeviceInfo', icon: Info, needsServer: false },
] as const;

interface LinkProps {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDisabled: boolean;
  'aria-label': string;
  onPress: () => void;
}

export function StationLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSingleColumn } = useLayout();
  const { serial, profileStation } = useCurrentStation();
  const isDirect = useConnectionMode(serial) === 'direct' || !profileStation;

  const links = LINKS.map(({ route, icon, needsServer }): LinkProps => {
    const title = t(`dashboard.links.${route}`);
    const isDisabled = needsServer && isDirect;
    const subtitle = isDisabled ? t('dashboard.unavailable') : undefined;
    return {
      title,
      subtitle,
      icon,
      isDisabled,
      'aria-label': subtitle ? `${title}, ${subtitle}` : title,
      onPress: () => navigation.navigate(route, { serial }),
    };
  });

  return (
    <>
      {isSingleColumn ? (
        <ListGroup>
          {links.map(link => (
            <ListRow
              key={link.title}
              {...link}
              trailing={link.isDisabled ? null : undefined}
            />
          ))}
        </ListGroup>
      ) : (
        <View style={styles.tiles}>
          {links.map(link => (
            <LinkTile key={link.title} {...link} />
          ))}
        </View>
      )}
      {isDirect && (
        <Text variant="caption" tone="secondary" align="center">
          {t('dashboard.unavailableInDirect')}
        </Text>
      )}
    </>
  );
}

function LinkTile({
  title,
  subtitle,
  icon,
  isDisabled,
  ...pressableProps
}: LinkProps): ReactElement {
  return (
    <SpringPressable
      {...pressableProps}
      disabled={isDisabled}
      style={styles.link}
    >
      <Card style={styles.tile}>
        <Icon
          icon={icon}
          tone={isDisabled ? 'secondary' : 'accent'}
          size={22}
        />
        <View>
          <Text
            variant="caption"
            tone={isDisabled ? 'secondary' : 'primary'}
            align="center"
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="micro" tone="secondary" align="center">
              {subtitle}
            </Text>
          )}
        </View>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  link: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
});

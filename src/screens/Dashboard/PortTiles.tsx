import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { PORT_KEYS } from '../../domain/commands';
import { useCurrentStation } from '../../hooks/useStations';
import type { PortKey } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { usePortModel } from '../shared/usePortModel';

export function PortTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serial } = useCurrentStation();
  const { isSingleColumn } = useLayout();
  return (
    <>
      <SectionLabel
        label={t('ports.title')}
        trailing={
          <Button
            variant="text"
            label={t('dashboard.details')}
            onPress={() => navigation.navigate('Ports', { serial })}
          />
        }
      />
      <View style={[styles.tiles, !isSingleColumn && styles.columns]}>
        {PORT_KEYS.map(key => (
          <PortTile key={key} portKey={key} isWide={isSingleColumn} />
        ))}
      </View>
    </>
  );
}

interface PortTileProps {
  portKey: PortKey;
  isWide: boolean;
}

function PortTile({ portKey, isWide }: PortTileProps): ReactElement {
  const { name, icon, isActive, reading, control } = usePortModel(portKey);
  const portIcon = (
    <Icon icon={icon} tone={isActive ? 'accent' : 'secondary'} size={22} />
  );
  const texts = (
    <View style={isWide && styles.fill}>
      <Text variant="caption" tone="secondary">
        {name}
      </Text>
      <Reading {...reading} />
    </View>
  );
  return (
    <Card
      tint={isActive ? 'accent' : undefined}
      style={isWide ? styles.wideTile : styles.tile}
    >
      <Row gap={isWide ? 'md' : 'xs'} style={styles.controls}>
        {portIcon}
        {isWide && texts}
        <Switch {...control} />
      </Row>
      {!isWide && texts}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  tile: {
    flex: 1,
    gap: 0,
    padding: spacing.md,
    paddingTop: spacing.xs / 2,
    paddingBottom: spacing.sm,
  },
  wideTile: { paddingVertical: spacing.sm },
  controls: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});

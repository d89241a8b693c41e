import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = 'accent',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tint[tone] }]}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.banner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

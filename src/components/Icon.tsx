import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextTone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  tone?: TextTone;
  size?: number;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  tone = 'primary',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors.text[tone]} size={size} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { applyOpacity, type Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { DiagonalGradient } from './DiagonalGradient';

interface CardProps extends ViewProps {
  /** `tile` is the flat, smaller form that sits inside a card. */
  variant?: 'card' | 'tile';
  /** Fades this tone in from the top left corner. */
  tint?: Tone;
  isSelected?: boolean;
}

export function Card({
  variant = 'card',
  tint,
  isSelected = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.surface,
        styles[variant],
        tint && { borderColor: applyOpacity(colors.graphic[tint], 0.24) },
        isSelected && styles.selected,
        style,
      ]}
    >
      {tint && (
        <DiagonalGradient
          colors={[colors.tint[tint], applyOpacity(colors.graphic[tint], 0.01)]}
          borderRadius={radius[variant] - 1}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { gap: spacing.md, borderWidth: 1, borderColor: colors.cardBorder },
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  tile: { padding: spacing.md, borderRadius: radius.tile },
  selected: {
    borderColor: colors.graphic.accent,
    boxShadow: `0 0 0 1px ${colors.graphic.accent}`,
  },
}));

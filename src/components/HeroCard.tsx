import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ThemeContext, useTheme } from '../theme/ThemeContext';
import { heroThemes, type HeroVariant } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { DiagonalGradient } from './DiagonalGradient';

interface HeroCardProps extends ViewProps {
  variant?: HeroVariant;
}

/** Children receive the hero's theme, so their usual tones stay legible on the gradient. */
export function HeroCard({
  variant = 'default',
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const hero = heroThemes[useTheme().scheme][variant];
  return (
    <View
      {...viewProps}
      style={[
        styles.hero,
        {
          backgroundColor: hero.gradient[1],
          borderColor: hero.colors.cardBorder,
          boxShadow: `0 10px 24px ${hero.colors.shadow}`,
        },
        style,
      ]}
    >
      <DiagonalGradient colors={hero.gradient} borderRadius={radius.hero - 1} />
      <ThemeContext value={hero}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextTone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  tone?: TextTone;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variant === 'filled' && styles.filled]}>
        {isLoading ? <Spinner tone={tone} /> : <Icon icon={icon} tone={tone} />}
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 3 },
  circle: {
    flex: 1,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.tint.secondary },
  disabled: { opacity: 0.35 },
}));

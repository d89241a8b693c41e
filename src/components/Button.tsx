import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { TextTone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

/** What a banner, an empty state or a section label needs to show a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isLoading?: boolean;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'danger',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const isText = variant === 'text';
  const tone = isDisabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && !isText && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && !isLargeText && <Icon icon={icon} tone={tone} />}
        <Text
          variant={isText ? 'bodyStrong' : 'subheading'}
          tone={tone}
          align="center"
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <Spinner tone={tone} />
        </View>
      )}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { borderColor: colors.fieldOutline },
  danger: { backgroundColor: colors.tint.danger },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.track, borderColor: 'transparent' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
}));

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { radius, sizes, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';
import { useLayout } from '../theme/useLayout';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'secureTextEntry'
> {
  label: string;
  icon?: IconComponent;
  /** Shown after the value, such as "W". */
  unit?: string;
  hint?: string;
  error?: string;
  /** Masks the value and adds a button that shows it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  unit,
  hint,
  error,
  isPassword = false,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <Row
        style={[
          styles.outline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && !isLargeText && <Icon icon={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          // A placeholder cannot wrap, and the label says the same.
          placeholder={isLargeText ? undefined : placeholder}
          placeholderTextColor={colors.text.secondary}
          cursorColor={colors.graphic.accent}
          secureTextEntry={isPassword && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {unit !== undefined && <Text tone="secondary">{unit}</Text>}
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              variant="plain"
              tone="secondary"
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed
                  ? 'components.hidePassword'
                  : 'components.showPassword',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </Row>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  outline: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.graphic.accent,
    boxShadow: `0 0 0 1px ${colors.graphic.accent}`,
  },
  invalid: {
    borderColor: colors.graphic.danger,
    boxShadow: `0 0 0 1px ${colors.graphic.danger}`,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    includeFontPadding: false,
    color: colors.text.primary,
  },
  revealButton: { marginRight: -spacing.md },
}));

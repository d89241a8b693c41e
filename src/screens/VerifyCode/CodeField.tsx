import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { CODE_LENGTH, extractCode } from '../../domain/signIn';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One real input covers the digit boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({
  code,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
            ]}
          >
            <Text variant="title" align="center">
              {code[index] ?? '\u00A0'}
            </Text>
          </View>
        ))}
      </Row>
      {/* No `maxLength`: it would cut a pasted "123 456" before its space is removed. */}
      <TextInput
        aria-label={t('signIn.code')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    paddingVertical: spacing.md,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  active: {
    borderColor: colors.graphic.accent,
    boxShadow: `0 0 0 1px ${colors.graphic.accent}`,
  },
  invalid: { borderColor: colors.graphic.danger },
  // iOS delivers no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));

import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import type { TextTone, Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { fonts, readingSizes } from '../theme/typography';
import { Dot } from './Dot';
import { Row } from './Row';
import { Text } from './Text';

/** The part of the font size that Poppins leaves empty above and below digits, and that is trimmed. */
const LEADING_TRIM_RATIO = 0.1;

const ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

interface ReadingProps {
  value: string;
  unit?: string;
  label?: string;
  /** Adds a legend dot before the label. */
  dotTone?: Tone;
  /** How a screen reader says the value and unit, such as "312 watts". */
  spoken?: string;
  size?: keyof typeof readingSizes;
  tone?: TextTone;
  align?: keyof typeof ALIGNMENTS;
}

/** A bold number with a small unit, under an uppercase label. */
export function Reading({
  value,
  unit,
  label,
  dotTone,
  spoken = unit ? `${value} ${unit}` : value,
  size = 'small',
  tone = 'primary',
  align = 'left',
}: ReadingProps): ReactElement {
  const { colors } = useTheme();
  const { valueFontSize, unitFontSize } = readingSizes[size];
  return (
    <View
      accessible
      aria-label={label ? `${label}: ${spoken}` : spoken}
      style={[styles.reading, { alignItems: ALIGNMENTS[align] }]}
    >
      {label !== undefined && (
        <Row>
          {dotTone && <Dot tone={dotTone} />}
          <Text variant="overline" tone="secondary" align={align}>
            {label}
          </Text>
        </Row>
      )}
      <NativeText
        style={[
          styles.value,
          {
            fontSize: valueFontSize,
            marginVertical: -valueFontSize * LEADING_TRIM_RATIO,
            color: colors.text[tone],
            textAlign: align,
          },
        ]}
      >
        {value}
        {unit ? (
          <NativeText
            style={[
              styles.unit,
              { fontSize: unitFontSize, color: colors.text.secondary },
            ]}
          >{` ${unit}`}</NativeText>
        ) : null}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.bold, includeFontPadding: false },
  unit: { fontFamily: fonts.medium },
  reading: { flexShrink: 1, maxWidth: '100%' },
});

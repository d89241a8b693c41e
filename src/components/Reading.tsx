import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextTone, Tone } from '../theme/colors';
import { typography } from '../theme/typography';
import { Dot } from './Dot';
import { Row } from './Row';
import { Text } from './Text';

const VARIANTS = {
  small: { value: 'reading', unit: 'caption' },
  medium: { value: 'title', unit: 'body' },
  large: { value: 'headline', unit: 'body' },
  hero: { value: 'display', unit: 'heading' },
} as const;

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
  size?: keyof typeof VARIANTS;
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
      <Text variant={VARIANTS[size].value} tone={tone} align={align}>
        {value}
        {unit ? (
          // A nested line height applies to the whole line on phones, so it must match the value's.
          <Text
            variant={VARIANTS[size].unit}
            tone="secondary"
            style={{ lineHeight: typography[VARIANTS[size].value].lineHeight }}
          >
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexShrink: 1, maxWidth: '100%' },
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Reading } from './Reading';
import { Row } from './Row';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  /** The formatted value; defaults to its digits. */
  valueText?: string;
  unit: string;
  min: number;
  max: number;
  step: number;
  onValueChange: (value: number) => void;
  isDisabled?: boolean;
}

/** Adjustable by dragging, by tapping the track, by its step buttons and by screen reader gestures. */
export function Slider({
  label,
  value,
  valueText = String(value),
  unit,
  min,
  max,
  step,
  onValueChange,
  isDisabled = false,
}: SliderProps): ReactElement {
  const { t } = useTranslation();

  function selectNearestStep(target: number): void {
    const stepped = min + Math.round((target - min) / step) * step;
    const nextValue = Math.min(max, Math.max(min, stepped));
    if (!isDisabled && nextValue !== value) {
      onValueChange(nextValue);
    }
  }

  return (
    <View>
      <Row isSpread aria-hidden>
        <Text tone={isDisabled ? 'secondary' : 'primary'}>{label}</Text>
        <Reading
          value={valueText}
          unit={unit}
          tone={isDisabled ? 'secondary' : 'primary'}
        />
      </Row>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          label={t('components.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => selectNearestStep(value - step)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={isDisabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={`${valueText} ${unit}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectNearestStep(
              nativeEvent.actionName === 'increment'
                ? value + step
                : value - step,
            )
          }
          style={styles.track}
        >
          <SliderTrack
            fraction={(value - min) / (max - min)}
            isDisabled={isDisabled}
            onSeek={fraction => selectNearestStep(min + fraction * (max - min))}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('components.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => selectNearestStep(value + step)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 } });

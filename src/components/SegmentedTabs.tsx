import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useEasedValue } from '../theme/motion';
import { radius, sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface SegmentedTabsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** Equal segments under one sliding capsule; they stack when text is large. */
export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const index = useEasedValue(
    options.findIndex(option => option.value === value),
  );
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${index.get() * 100}%` }],
  }));
  return (
    <View style={styles.frame}>
      <View
        role="tablist"
        aria-label={label}
        style={!isLargeText && styles.row}
      >
        {!isLargeText && (
          <Animated.View
            style={[
              styles.capsule,
              styles.selected,
              { width: `${100 / options.length}%` },
              capsuleStyle,
            ]}
          />
        )}
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <SpringPressable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onValueChange(option.value)}
              style={[
                styles.tab,
                isLargeText ? isSelected && styles.selected : styles.equalWidth,
              ]}
            >
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'onAccent' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    padding: 2,
    borderRadius: radius.hero,
    backgroundColor: colors.tint.secondary,
  },
  row: { flexDirection: 'row' },
  capsule: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  selected: { borderRadius: radius.full, backgroundColor: colors.accentFill },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  equalWidth: { flex: 1 },
}));

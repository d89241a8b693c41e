import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

interface ListRowProps extends Pick<
  SpringPressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron in an enabled, pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  onPress,
  isDisabled = false,
  trailing = onPress && !isDisabled && (
    <Icon icon={ChevronRight} tone="secondary" size={18} />
  ),
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const enabledTitleTone = tone === 'danger' ? 'danger' : 'primary';
  const content = (
    <>
      {leading}
      {icon && !isLargeText && (
        <IconTile icon={icon} tone={isDisabled ? 'secondary' : tone} />
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isDisabled ? 'secondary' : enabledTitleTone}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});

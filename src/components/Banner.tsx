import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius, sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const OUTLINE_INSET = 6;

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Makes the whole banner one button. Not for use with `actions`. */
  onPress?: () => void;
  actions?: Action[];
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = toneIcons[tone],
  onPress,
  actions = [],
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const style = [styles.banner, { backgroundColor: colors.tint[tone] }];
  const content = (
    <Row gap="md">
      {!isLargeText && <Icon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        {isLargeText && <Icon icon={icon} tone={tone} size={28} />}
        <Text
          variant="bodyStrong"
          tone={tone === 'secondary' || actions.length > 0 ? 'primary' : tone}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} tone={tone} size={18} />}
    </Row>
  );

  if (onPress) {
    return (
      <SpringPressable onPress={onPress} style={style}>
        {content}
      </SpringPressable>
    );
  }
  return (
    <View aria-live="polite" style={style}>
      {content}
      {actions.length > 0 && (
        <Row style={styles.actions}>
          {actions.map(action => (
            <BannerAction key={action.label} action={action} tone={tone} />
          ))}
        </Row>
      )}
    </View>
  );
}

interface BannerActionProps {
  action: Action;
  tone: Tone;
}

function BannerAction({ action, tone }: BannerActionProps): ReactElement {
  const { colors } = useTheme();
  const labelTone = tone === 'secondary' ? 'accent' : tone;
  const borderColor = applyOpacity(colors.text[labelTone], 0.45);
  return (
    <SpringPressable
      aria-label={action.label}
      aria-busy={action.isLoading}
      disabled={action.isLoading}
      onPress={action.onPress}
      style={styles.action}
    >
      <Row style={[styles.outline, { borderColor }]}>
        <Text variant="captionStrong" tone={labelTone} align="center">
          {action.label}
        </Text>
        {action.isLoading && <Spinner tone={labelTone} />}
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.banner,
  },
  texts: { flex: 1 },
  actions: {
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  // The padding extends the touch target beyond the outline.
  action: { flexGrow: 1, maxWidth: '100%', paddingVertical: OUTLINE_INSET },
  outline: {
    minHeight: sizes.touchTarget - 2 * OUTLINE_INSET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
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
        <Row gap="xl" style={[styles.actions, !isLargeText && styles.indented]}>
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
  return (
    <SpringPressable
      aria-label={action.label}
      aria-busy={action.isLoading}
      disabled={action.isLoading}
      onPress={action.onPress}
      style={styles.action}
    >
      <Text variant="bodyStrong" tone={tone === 'secondary' ? 'accent' : tone}>
        {action.label}
      </Text>
      {action.isLoading && <Spinner tone={tone} />}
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
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  indented: { paddingLeft: spacing.xxl },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

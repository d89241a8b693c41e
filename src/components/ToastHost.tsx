import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { applyOpacity, type Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import type { ToastType } from './showToast';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const VISIBILITY_MS = 5000;

const TOAST_CONFIG = {
  success: toast =>
    toast.isVisible && <ToastMessage tone="accent" message={toast.text1} />,
  error: toast =>
    toast.isVisible && <ToastMessage tone="danger" message={toast.text1} />,
  info: toast =>
    toast.isVisible && <ToastMessage tone="info" message={toast.text1} />,
} satisfies Record<ToastType, ToastConfig[string]>;

/** Mount once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

interface ToastMessageProps {
  tone: Tone;
  message?: string;
}

function ToastMessage({ tone, message }: ToastMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <Icon icon={toneIcons[tone]} tone={tone} />
      <Text variant="bodyStrong">{message}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    width: '94%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedFill,
    boxShadow: `0 8px 24px ${applyOpacity('#000000', 0.24)}`,
    // The header's buttons stay usable under the toast.
    pointerEvents: 'none',
  },
}));

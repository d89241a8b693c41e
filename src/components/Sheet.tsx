import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durationsMs, radius, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';

const SLIDE_IN: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: durationsMs.normal,
  animationTimingFunction: 'ease-out',
};

type SheetProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}>;

/** A modal bottom sheet that scrolls and stays above the keyboard. */
export function Sheet({
  isVisible,
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label={t('components.close')}
          onPress={onClose}
          style={[
            styles.outside,
            { minHeight: insets.top + sizes.touchTarget },
          ]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !isMotionReduced && SLIDE_IN,
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View style={styles.content}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </View>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
}));

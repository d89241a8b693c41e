import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { FormScrollView } from './FormScrollView';
import { ScreenFooter, ScreenFrame } from './ScreenFrame';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
}>;

/** Scrolling content between a header and a footer, which are pinned while there is room. */
export function Screen({
  header,
  footer,
  backdrop,
  children,
}: ScreenProps): ReactElement {
  const { isShort } = useLayout();
  const footerBar = footer ? <ScreenFooter>{footer}</ScreenFooter> : null;
  return (
    <ScreenFrame backdrop={backdrop}>
      {!isShort && header}
      <FormScrollView>
        {isShort && header}
        <View style={styles.content}>{children}</View>
        {isShort && footerBar}
      </FormScrollView>
      {!isShort && footerBar}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

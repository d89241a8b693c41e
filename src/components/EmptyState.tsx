import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { type Action, Button } from './Button';
import {
  Illustration,
  type IllustrationName,
} from './illustrations/Illustration';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}>;

/** Centers itself in the free space of a `Screen`. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const { isSingleColumn } = useLayout();
  const sectionStyle = [styles.section, !isSingleColumn && styles.narrow];
  return (
    <View style={[styles.state, isSingleColumn && styles.compact]}>
      <Illustration name={illustration} width={isSingleColumn ? 150 : 260} />
      <View style={sectionStyle}>
        <Text
          role="heading"
          variant={isSingleColumn ? 'heading' : 'reading'}
          align="center"
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View style={sectionStyle}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  compact: { gap: spacing.lg, paddingVertical: spacing.xs },
  section: { gap: spacing.sm },
  narrow: { width: '100%', maxWidth: 320, alignSelf: 'center' },
});

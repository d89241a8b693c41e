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
  return (
    <View style={styles.state}>
      <Illustration name={illustration} width={isSingleColumn ? 180 : 260} />
      <View style={styles.section}>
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
        <View style={styles.section}>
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
  section: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    gap: spacing.sm,
  },
});

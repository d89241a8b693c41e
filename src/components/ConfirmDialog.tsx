import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** Names what is lost or what changes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. A toast would be hidden behind the dialog. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text tone="secondary">{message}</Text>
      <FieldMessage error={error} />
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('components.cancel')}
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
});

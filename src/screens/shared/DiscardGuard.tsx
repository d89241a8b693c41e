import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useBackInterceptor } from './useBackInterceptor';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Names what is not saved. */
  message: string;
}

/** Asks before the back button or gesture leaves a screen with unsaved changes. */
export function DiscardGuard({
  hasChanges,
  message,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  useBackInterceptor(hasChanges, setBlockedAction);

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discardTitle')}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

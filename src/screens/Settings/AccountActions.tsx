import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openDialog, setOpenDialog] = useState<
    'signOut' | 'deleteAccount' | null
  >(null);

  function closeDialog(): void {
    setOpenDialog(null);
    deleteAccount.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="secondary"
          title={t('settings.signOut.action')}
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('settings.deleteAccount.action')}
          trailing={null}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deleteAccount'}
        isDestructive
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isLoading={deleteAccount.isPending}
        error={
          deleteAccount.isError
            ? formatter.formatError(deleteAccount.error)
            : undefined
        }
        onConfirm={() => deleteAccount.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}

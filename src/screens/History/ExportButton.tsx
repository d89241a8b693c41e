import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/showToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useExportHistory } from '../../hooks/useHistory';
import type { History, Station } from '../../networking/generated/server';

interface ExportButtonProps {
  station: Station;
  history: History;
}

export function ExportButton({
  station,
  history,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const exportMutation = useExportHistory(station);

  function showError(error: Error): void {
    const reason = formatter.formatError(error);
    showToast(t('history.exportFailed', { reason }), 'error');
  }

  return (
    <Button
      variant="secondary"
      icon={Share}
      label={t('history.exportCsv')}
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate(history, { onError: showError })}
    />
  );
}

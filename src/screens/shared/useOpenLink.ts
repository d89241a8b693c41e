import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/showToast';
import type { SystemSettings } from '../../native/NativeServices';
import { useNativeServices } from '../../native/NativeServicesContext';

type LinkOpener = (systemSettings: SystemSettings) => Promise<void>;

/** Returns a function that opens a settings page or a URL, and shows a toast when the system refuses. */
export function useOpenLink(): (open: LinkOpener) => void {
  const { t } = useTranslation();
  const { systemSettings } = useNativeServices();
  return open => {
    open(systemSettings).catch(() =>
      showToast(t('common.linkFailed'), 'error'),
    );
  };
}

import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { useLeaveDirectMode } from '../../hooks/useServerProblem';

export function useLeaveDirectAction(): Action {
  const { t } = useTranslation();
  return {
    label: t('components.connection.leaveDirect'),
    onPress: useLeaveDirectMode(),
  };
}

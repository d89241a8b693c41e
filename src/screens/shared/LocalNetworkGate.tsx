import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { usePreference } from '../../hooks/usePreference';
import { useNativeServices } from '../../native/NativeServicesContext';

/** On iOS the first call to a station raises a permission prompt, so `children` mounts only after an explanation. */
export function LocalNetworkGate({
  header,
  children,
}: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const [isExplained, setIsExplained] = usePreference(
    'isLocalNetworkExplained',
  );
  if (device.platform !== 'ios' || isExplained) {
    return children;
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('directConnect.localNetwork.continue')}
          onPress={() => setIsExplained(true)}
        />
      }
    >
      <EmptyState
        illustration="wifi"
        title={t('directConnect.localNetwork.title')}
        message={t('directConnect.localNetwork.message')}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCurrentStation } from '../../hooks/useStations';
import { useUser } from '../../hooks/useUser';
import { StationHeader } from '../shared/StationHeader';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { AddToProfileRow, ManageSection } from './ManageSection';
import { NetworkSection } from './NetworkSection';
import { StationSection } from './StationSection';

export function DeviceInfoScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileStation } = useCurrentStation();
  const isSignedIn = useUser() !== null;
  return (
    <Screen
      header={
        <StationHeader title={t('deviceInfo.title')} articleId="deviceInfo" />
      }
    >
      <StationStatusBanner />
      <StationSection />
      {profileStation && <NetworkSection station={profileStation} />}
      {profileStation && <ManageSection station={profileStation} />}
      {!profileStation && isSignedIn && <AddToProfileRow />}
      {!isSignedIn && (
        <Text variant="caption" tone="secondary" align="center">
          {t('deviceInfo.signedOutHint')}
        </Text>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { PORT_KEYS } from '../../domain/commands';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';
import { NoReadings } from '../shared/NoReadings';
import { StationHeader } from '../shared/StationHeader';
import { StationStatusBanner } from '../shared/StationStatusBanner';
import { OutputHero } from './OutputHero';
import { PortCard } from './PortCard';

const SKELETON_HEIGHTS = [150, 120, 120, 120];

export function PortsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasReadings = useTelemetry(useCurrentStation().serial, () => true);
  return (
    <Screen
      header={<StationHeader title={t('ports.title')} articleId="ports" />}
    >
      <StationStatusBanner />
      {hasReadings ? (
        <>
          <OutputHero />
          {PORT_KEYS.map(key => (
            <PortCard key={key} portKey={key} />
          ))}
          <Text variant="caption" tone="secondary" align="center">
            {t('ports.footnote')}
          </Text>
        </>
      ) : (
        <NoReadings skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}

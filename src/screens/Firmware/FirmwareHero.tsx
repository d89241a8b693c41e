import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Reading } from '../../components/Reading';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getJobPct } from '../../domain/firmwareProgress';
import type { FirmwareStatus } from '../../domain/firmwareStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const PROGRESS_RING_SIZE = 152;
const MAX_PROGRESS_RING_SIZE = 240;
const STATUS_RING_SIZE = 104;

const APPEARANCES = {
  unknown: { variant: 'muted', icon: Cpu, percent: 0 },
  upToDate: { variant: 'default', icon: Check, percent: 100 },
  available: { variant: 'default', icon: Download, percent: 0 },
  running: { variant: 'default', icon: Cpu, percent: 0 },
  failed: { variant: 'danger', icon: TriangleAlert, percent: 0 },
  done: { variant: 'default', icon: Check, percent: 100 },
} as const;

interface FirmwareHeroProps {
  status: FirmwareStatus;
  installedVersion: string;
  /** Null when the model has no known release. */
  latestVersion: string | null;
}

export function FirmwareHero({
  status,
  installedVersion,
  latestVersion,
}: FirmwareHeroProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { variant, icon, percent } = APPEARANCES[status.type];
  const hasUpdate = ['available', 'running', 'failed'].includes(status.type);

  return (
    <HeroCard variant={variant} style={styles.hero}>
      {status.type === 'running' ? (
        <ProgressRing percent={getJobPct(status.job)} />
      ) : (
        <>
          <Ring percent={percent} size={STATUS_RING_SIZE} strokeWidth={8}>
            <Icon
              icon={icon}
              tone={status.type === 'failed' ? 'danger' : 'accent'}
              size={36}
            />
          </Ring>
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            align="center"
          >
            {t(`firmware.headlines.${status.type}`)}
          </Text>
        </>
      )}
      <Row gap="xl" style={isLargeText && styles.stackedVersions}>
        <Reading
          label={t('firmware.installed')}
          value={installedVersion || t('format.missing')}
          align="center"
        />
        {hasUpdate && !isLargeText && (
          <Icon icon={ArrowRight} tone="secondary" size={18} />
        )}
        {latestVersion !== null && (
          <Reading
            label={t('firmware.latest')}
            value={latestVersion}
            align="center"
          />
        )}
      </Row>
    </HeroCard>
  );
}

function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, unit, spoken } = useFormatter().formatQuantity(
    percent,
    'percent',
  );
  const size = Math.min(
    PROGRESS_RING_SIZE * Math.max(1, fontScale),
    MAX_PROGRESS_RING_SIZE,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('firmware.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Ring percent={percent} size={size}>
        <Reading
          value={value}
          unit={unit}
          spoken={spoken}
          size="large"
          align="center"
        />
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xl - spacing.xs },
  stackedVersions: { flexDirection: 'column', rowGap: spacing.sm },
});

import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StageList } from '../../components/StageList';
import {
  useFirmwareOverview,
  useInstallBlocker,
} from '../../hooks/useFirmwareStatus';
import { useCurrentStation } from '../../hooks/useStations';
import { useConnectionMode } from '../../hooks/useStationStatus';
import type { ScreenProps } from '../../routes/params';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { StationHeader } from '../shared/StationHeader';
import { BlockerBanner } from './BlockerBanner';
import { CheckBanner } from './CheckBanner';
import { FirmwareHero } from './FirmwareHero';
import { describeFailure, listStages } from './firmwareModel';
import { InstallDialog } from './InstallDialog';
import { ReleaseDetails } from './ReleaseDetails';
import { StatusNote } from './StatusNote';
import { useInstallFlow } from './useInstallFlow';

export function FirmwareScreen({
  navigation,
}: ScreenProps<'Firmware'>): ReactElement {
  const { t } = useTranslation();
  const station = useCurrentStation();
  const mode = useConnectionMode(station.serial);
  const { status, release, checkedAt, checkQuery } =
    useFirmwareOverview(station);
  const job = 'job' in status ? status.job : null;
  const stages = job ? listStages(job, mode, t) : [];
  const installableRelease =
    status.type === 'available' || status.type === 'failed' ? release : null;
  const blocker = useInstallBlocker(station.serial, installableRelease);
  const installFlow = useInstallFlow(blocker ? null : installableRelease);
  const needsCheck =
    !installableRelease && status.type !== 'running' && status.type !== 'done';
  const checkAgain = (): void => void checkQuery.refetch();
  const header = (
    <StationHeader title={t('firmware.title')} articleId="firmware" />
  );

  function renderFooter(): ReactElement | null {
    if (installableRelease) {
      // A retry needs no second confirmation.
      const action =
        status.type === 'failed'
          ? {
              label: t('components.retry'),
              icon: RefreshCw,
              onPress: installFlow.startInstall,
            }
          : {
              label: t('firmware.install'),
              icon: Download,
              onPress: () => installFlow.setIsConfirming(true),
            };
      return (
        <Button
          {...action}
          isDisabled={blocker !== null}
          isLoading={installFlow.isStarting}
        />
      );
    }
    if (status.type === 'done') {
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    }
    return needsCheck && checkQuery.isEnabled ? (
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('firmware.checkAgain')}
        isLoading={checkQuery.isFetching}
        onPress={checkAgain}
      />
    ) : null;
  }

  if (status.type === 'unknown' && checkQuery.isLoading) {
    return (
      <Screen header={header}>
        <SkeletonGroup>
          <Skeleton height={240} shape="hero" />
          <Skeleton height={72} />
        </SkeletonGroup>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={renderFooter()}>
      {mode === 'remote' && <ConnectionBanner />}
      <FirmwareHero
        status={status}
        installedVersion={
          job?.state === 'done' ? job.version : station.firmwareVersion
        }
        latestVersion={(installableRelease ?? job ?? release)?.version ?? null}
      />
      {status.type === 'failed' && (
        <Banner
          tone="danger"
          title={describeFailure(status.job, t)}
          message={t('firmware.retryHint')}
        />
      )}
      {installableRelease && blocker && (
        <BlockerBanner
          blocker={blocker}
          minAppVersion={installableRelease.minAppVersion}
        />
      )}
      {needsCheck && <CheckBanner checkQuery={checkQuery} />}
      {stages.length > 0 && <StageList stages={stages} />}
      {release && (
        <ReleaseDetails
          release={release}
          isInstallable={
            installableRelease !== null &&
            blocker !== 'appTooOld' &&
            (status.type === 'available' || mode === 'direct')
          }
          onRetryDownload={checkAgain}
        />
      )}
      <StatusNote status={status} mode={mode} checkedAt={checkedAt} />
      {release && (
        <InstallDialog version={release.version} flow={installFlow} />
      )}
    </Screen>
  );
}

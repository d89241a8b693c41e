import type { TFunction } from 'i18next';

import type { Stage } from '../../components/StageList';
import {
  findJobStage,
  FIRMWARE_STAGES,
  type FirmwareStage,
} from '../../domain/firmwareProgress';
import type { ConnectionMode } from '../../domain/stationStatus';
import { firmware } from '../../i18n/en/firmware';
import type { FormattedValue, Formatter } from '../../i18n/Formatter';
import type { FirmwareJob } from '../../networking/generated/server';

type FailureCode = keyof typeof firmware.failures;
type HintKey = keyof typeof firmware.stageHints;

const ACTIVE_HINTS: Record<ConnectionMode, Record<FirmwareStage, HintKey>> = {
  remote: {
    downloading: 'keepOn',
    transferring: 'keepOn',
    installing: 'keepOn',
    rebooting: 'portsOff',
  },
  direct: {
    downloading: 'checkingFile',
    transferring: 'keepOpen',
    installing: 'keepOn',
    rebooting: 'portsOff',
  },
};

/** Returns one row for each stage, or none for a job that failed at an unknown stage. */
export function listStages(
  job: FirmwareJob,
  mode: ConnectionMode,
  t: TFunction,
): Stage[] {
  const currentStage = findJobStage(job);
  if (job.state !== 'done' && currentStage === null) {
    return [];
  }
  const currentIndex =
    currentStage && job.state !== 'done'
      ? FIRMWARE_STAGES.indexOf(currentStage)
      : FIRMWARE_STAGES.length;

  return FIRMWARE_STAGES.map((stage, index): Stage => {
    const label = t(`firmware.stages.${stage}`);
    const hint = t(`firmware.stageHints.${ACTIVE_HINTS[mode][stage]}`);
    if (index > currentIndex) {
      const detail = stage === 'rebooting' ? hint : undefined;
      return { label, status: 'waiting', detail };
    }
    if (index === currentIndex && job.state !== 'failed') {
      return { label, status: 'active', detail: hint };
    }
    const status = index < currentIndex ? 'done' : 'failed';
    return { label, status, detail: t(`components.stageStatus.${status}`) };
  });
}

/** Says what the user may or must do while `job` is active. */
export function getRunningNote(
  job: FirmwareJob,
  mode: ConnectionMode,
  t: TFunction,
): string {
  if (mode === 'direct' && job.state === 'rebooting') {
    return t('firmware.notes.rejoin');
  }
  return mode === 'direct' && job.state !== 'installing'
    ? t('firmware.notes.stayNear')
    : t('firmware.notes.canLeave');
}

function isFailureCode(code: string | null): code is FailureCode {
  return code !== null && Object.keys(firmware.failures).includes(code);
}

export function describeFailure({ error }: FirmwareJob, t: TFunction): string {
  return t(`firmware.failures.${isFailureCode(error) ? error : 'unknown'}`);
}

export function formatFileSize(
  sizeBytes: number,
  formatter: Formatter,
): FormattedValue {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? formatter.formatQuantity(kilobytes, 'kilobytes')
    : formatter.formatQuantity(kilobytes / 1000, 'megabytes', 1);
}

import { isUpdateFor, isVersionAtLeast } from '../../domain/firmwareStatus';
import {
  getLatestFirmware,
  type FirmwareRelease,
} from '../../networking/generated/server';
import { resolveNotFoundToNull } from '../../networking/resolveNotFoundToNull';
import type { FirmwareStore } from '../../store/firmwareStore';
import type { CoreRuntime } from '../Runtime';
import type { FirmwareFiles } from './FirmwareFiles';

export const RELEASE_CHECK_INTERVAL_MS = 60 * 60_000;

/** Keeps on this phone exactly the files that the known stations could install, for a later direct update. */
export class ReleaseSync {
  private queue = Promise.resolve();
  private isQueued = false;

  constructor(
    private readonly core: CoreRuntime,
    private readonly store: FirmwareStore,
    private readonly files: FirmwareFiles,
  ) {}

  /** Asks the server for the latest release of `model` and stores the answer. Rejects with an `ApiError`. */
  async checkRelease(model: string): Promise<FirmwareRelease | null> {
    const release = await resolveNotFoundToNull(
      getLatestFirmware({ model }, this.core.serverClient),
    );
    this.store.setState(({ checksByModel }) => ({
      checksByModel: {
        ...checksByModel,
        [model]: { release, checkedAt: Date.now() },
      },
    }));
    return release;
  }

  /** Runs a sync after the current one. Whatever fails in it is repeated by the next. */
  requestSync(): void {
    if (this.isQueued) {
      return;
    }
    this.isQueued = true;
    this.queue = this.queue
      .then(() => {
        this.isQueued = false;
        return this.syncFiles();
      })
      .catch(() => undefined);
  }

  private async syncFiles(): Promise<void> {
    // Verifying comes first, so that a slow server does not delay a direct update.
    for (const release of this.listMissingReleases()) {
      await this.files.verifyFile(release);
    }
    if (this.canReachServer()) {
      await Promise.allSettled(
        this.listUncheckedModels().map(model => this.checkRelease(model)),
      );
    }
    for (const release of this.listMissingReleases()) {
      if (this.canReachServer()) {
        await this.core.wifiBinding.prepareServerCall();
        await this.files.downloadFile(release);
      }
    }
    await this.files.removeOtherFiles(this.listRequiredReleases());
  }

  private canReachServer(): boolean {
    const { hasNetwork, isServerPaused } = this.core.liveStore.getState();
    return (
      hasNetwork &&
      !isServerPaused &&
      this.core.services.appLifecycle.isForeground()
    );
  }

  private listUncheckedModels(): string[] {
    const { stationsBySerial, checksByModel } = this.store.getState();
    const models = Object.values(stationsBySerial).map(({ model }) => model);
    return [...new Set(models)].filter(
      model =>
        Math.abs(Date.now() - (checksByModel[model]?.checkedAt ?? 0)) >=
        RELEASE_CHECK_INTERVAL_MS,
    );
  }

  private listRequiredReleases(): FirmwareRelease[] {
    const { stationsBySerial, checksByModel } = this.store.getState();
    const { appVersion } = this.core.services.device;
    const releases = Object.values(stationsBySerial).flatMap(station => {
      const release = checksByModel[station.model]?.release;
      return release &&
        isUpdateFor(release, station.firmwareVersion) &&
        isVersionAtLeast(appVersion, release.minAppVersion)
        ? [release]
        : [];
    });
    return [...new Set(releases)];
  }

  private listMissingReleases(): FirmwareRelease[] {
    return this.listRequiredReleases().filter(
      release => !this.files.isReady(release),
    );
  }
}

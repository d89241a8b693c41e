import type { Files, TransferRequest } from '../../native/NativeServices';
import type { FirmwareRelease } from '../../networking/generated/server';
import {
  createFileStatusStore,
  type FileStatus,
} from '../../store/firmwareStore';

/** Returns the part of a transfer request that names the file of `release` and reports its progress in percent. */
export function describeTransfer(
  release: FirmwareRelease,
  onProgress: (progressPct: number) => void,
): Pick<TransferRequest, 'fileName' | 'onProgress'> {
  return {
    fileName: getFileName(release),
    onProgress: byteCount =>
      onProgress(
        Math.min(100, Math.floor((100 * byteCount) / release.sizeBytes)),
      ),
  };
}

function getFileName({ sha256 }: FirmwareRelease): string {
  return `${sha256}.bin`;
}

/** The firmware files on this phone. A file is `ready` only after its size and SHA-256 have matched its release. */
export class FirmwareFiles {
  readonly statusStore = createFileStatusStore();

  constructor(private readonly files: Files) {}

  isReady({ sha256 }: FirmwareRelease): boolean {
    return this.statusStore.getState()[sha256]?.type === 'ready';
  }

  /** Reads the file again and returns whether it matches `release`. An unreadable file does not. */
  async verifyFile(release: FirmwareRelease): Promise<boolean> {
    const digest = await this.files
      .getDigest(getFileName(release))
      .catch(() => null);
    const isValid =
      digest?.sizeBytes === release.sizeBytes &&
      digest.sha256 === release.sha256;
    if (isValid || this.isReady(release)) {
      this.setStatus(release, { type: isValid ? 'ready' : 'missing' });
    }
    return isValid;
  }

  /** Ends with the status `ready` or `failed`. The files adapter rejects a download that stalls. */
  async downloadFile(release: FirmwareRelease): Promise<void> {
    const setProgress = (progressPct: number): void =>
      this.setStatus(release, { type: 'downloading', progressPct });
    setProgress(0);
    const response = await this.files
      .download({
        ...describeTransfer(release, setProgress),
        url: release.fileUrl,
        signal: new AbortController().signal,
      })
      .catch(() => null);
    if (response?.status !== 200 || !(await this.verifyFile(release))) {
      this.setStatus(release, { type: 'failed' });
    }
  }

  /** Deletes every file except the verified ones of `releases`. */
  async removeOtherFiles(releases: FirmwareRelease[]): Promise<void> {
    const keptNames = releases
      .filter(release => this.isReady(release))
      .map(getFileName);
    const statuses = this.statusStore.getState();
    this.statusStore.setState(
      Object.fromEntries(
        releases.map(({ sha256 }) => [sha256, statuses[sha256]]),
      ),
      true,
    );
    for (const fileName of await this.files.listFileNames()) {
      if (!keptNames.includes(fileName)) {
        await this.files.remove(fileName);
      }
    }
  }

  private setStatus({ sha256 }: FirmwareRelease, status: FileStatus): void {
    this.statusStore.setState({ [sha256]: status });
  }
}

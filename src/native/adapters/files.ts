import type {
  FetchBlobResponse,
  ReactNativeBlobUtil,
  StatefulPromise,
} from 'react-native-blob-util';

import type { Files } from '../NativeServices';

/** Android sets no read timeout on a download to a file. */
const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;

type Transfer = StatefulPromise<FetchBlobResponse>;

async function waitForTransfer(
  transfer: Transfer,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  const cancelTransfer = (): void => void transfer.cancel();
  signal.addEventListener('abort', cancelTransfer);
  if (signal.aborted) {
    cancelTransfer();
  }
  try {
    return await transfer;
  } finally {
    signal.removeEventListener('abort', cancelTransfer);
  }
}

export function createFiles(blobUtil: ReactNativeBlobUtil): Files {
  const { fs } = blobUtil;
  // The system may purge the cache directory, and an off-grid phone cannot download again.
  const directory = `${fs.dirs.DocumentDir}/downloads`;
  const getPath = (fileName: string): string => `${directory}/${fileName}`;

  return {
    async download({ url, fileName, onProgress, signal }) {
      const transfer = blobUtil
        .config({ path: getPath(fileName) })
        .fetch('GET', url, { 'Cache-Control': 'no-store' });
      const startStallTimer = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => transfer.cancel(), DOWNLOAD_STALL_TIMEOUT_MS);
      let stallTimer = startStallTimer();
      transfer.progress(byteCount => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(byteCount);
      });
      try {
        const response = await waitForTransfer(transfer, signal);
        return { status: response.info().status };
      } finally {
        clearTimeout(stallTimer);
      }
    },
    async upload({ url, fileName, onProgress, signal }) {
      const transfer = blobUtil
        .fetch(
          'PUT',
          url,
          { 'Content-Type': 'application/octet-stream' },
          blobUtil.wrap(getPath(fileName)),
        )
        .uploadProgress(byteCount => onProgress(byteCount));
      const response = await waitForTransfer(transfer, signal);
      return { status: response.info().status, body: await response.text() };
    },
    async getDigest(fileName) {
      const path = getPath(fileName);
      if (!(await fs.exists(path))) {
        return null;
      }
      const { size } = await fs.stat(path);
      return { sizeBytes: Number(size), sha256: await fs.hash(path, 'sha256') };
    },
    async listFileNames() {
      return (await fs.exists(directory)) ? fs.ls(directory) : [];
    },
    async remove(fileName) {
      // Android rejects the removal of a missing file.
      if (await fs.exists(getPath(fileName))) {
        await fs.unlink(getPath(fileName));
      }
    },
  };
}

import { createHash } from 'node:crypto';

import type { TransferRequest } from '../../src/native/NativeServices';

type DownloadResponse = { status: number; content: string };
type UploadResponse = { status: number; body: string };
type Upload = { url: string; content: string };

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    const rejectTransfer = () => reject(new Error('Transfer aborted'));
    if (signal.aborted) {
      rejectTransfer();
    }
    signal.addEventListener('abort', rejectTransfer);
  });
}

/** Replace `respondToDownload` or `respondToUpload` to script a transfer; one that never settles is a stall. */
export function createFakeFiles() {
  const contents = new Map<string, string>();

  const files = {
    contents,
    downloadedUrls: [] as string[],
    uploads: [] as Upload[],
    respondToDownload: async (
      _request: TransferRequest,
    ): Promise<DownloadResponse> => ({ status: 404, content: 'Not found' }),
    respondToUpload: async (
      _request: TransferRequest,
    ): Promise<UploadResponse> => ({ status: 202, body: '' }),

    async download(request: TransferRequest) {
      files.downloadedUrls.push(request.url);
      const { status, content } = await Promise.race([
        rejectOnAbort(request.signal),
        files.respondToDownload(request),
      ]);
      contents.set(request.fileName, content);
      request.onProgress(Buffer.byteLength(content));
      return { status };
    },
    async upload(request: TransferRequest) {
      const content = contents.get(request.fileName);
      if (content === undefined) {
        throw new Error(`File ${request.fileName} does not exist`);
      }
      files.uploads.push({ url: request.url, content });
      const response = await Promise.race([
        rejectOnAbort(request.signal),
        files.respondToUpload(request),
      ]);
      request.onProgress(Buffer.byteLength(content));
      return response;
    },
    async getDigest(fileName: string) {
      const content = contents.get(fileName);
      return content === undefined
        ? null
        : {
            sizeBytes: Buffer.byteLength(content),
            sha256: createHash('sha256').update(content).digest('hex'),
          };
    },
    listFileNames: async () => [...contents.keys()],
    remove: async (fileName: string) => void contents.delete(fileName),
  };
  return files;
}

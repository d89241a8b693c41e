import axios from 'axios';

import type { Files } from '../../../src/native/NativeServices';
import type { SimulatedPhone } from './SimulatedPhone';

async function computeSha256(content: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await content.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createFiles(phone: SimulatedPhone): Files {
  const client = axios.create({ validateStatus: null });
  const openCache = (): Promise<Cache> => caches.open(`${phone.id}/files`);
  const readFile = async (fileName: string): Promise<Blob | undefined> =>
    (await (await openCache()).match(`/${fileName}`))?.blob();

  return {
    async download({ url, fileName, onProgress, signal }) {
      // The phone reaches the server only through its own proxy.
      const { pathname, search } = new URL(url);
      const { status, data } = await client.get<Blob>(pathname + search, {
        baseURL: phone.getState().serverUrl,
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await (await openCache()).put(`/${fileName}`, new Response(data));
      return { status };
    },
    async upload({ url, fileName, onProgress, signal }) {
      const content = await readFile(fileName);
      if (!content) {
        throw new Error(`File ${fileName} does not exist`);
      }
      const { status, data } = await client.put<string>(url, content, {
        headers: { 'Content-Type': 'application/octet-stream' },
        responseType: 'text',
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },
    async getDigest(fileName) {
      const content = await readFile(fileName);
      return content
        ? { sizeBytes: content.size, sha256: await computeSha256(content) }
        : null;
    },
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) =>
        decodeURIComponent(new URL(url).pathname.slice(1)),
      );
    },
    async remove(fileName) {
      await (await openCache()).delete(`/${fileName}`);
    },
  };
}

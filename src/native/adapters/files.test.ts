import { createFiles } from './files';

const FILE_PATH = '/documents/downloads/firmware.bin';

/** Like the library: a promise with methods, which `cancel` rejects. */
function createFakeTransfer() {
  const controls = {};
  const transfer = new Promise((resolve, reject) => {
    controls.respond = (status, body) =>
      resolve({ info: () => ({ status }), text: () => body });
    controls.cancel = () => reject(new Error('canceled'));
  });
  const registerProgress = listener => {
    transfer.reportProgress = listener;
    return transfer;
  };
  return Object.assign(transfer, controls, {
    progress: registerProgress,
    uploadProgress: registerProgress,
  });
}

function createSubject(existingPaths = []) {
  const transfer = createFakeTransfer();
  const requireExisting = result => async path => {
    if (!existingPaths.includes(path)) {
      throw new Error(`No such file ${path}`);
    }
    return result;
  };
  const blobUtil = {
    config: jest.fn(() => blobUtil),
    fetch: jest.fn(() => transfer),
    wrap: path => `wrapped:${path}`,
    fs: {
      dirs: { DocumentDir: '/documents' },
      exists: async path => existingPaths.includes(path),
      stat: requireExisting({ size: '2048' }),
      hash: requireExisting('0a1b'),
      ls: requireExisting(['firmware.bin']),
      unlink: requireExisting(undefined),
    },
  };
  const controller = new AbortController();
  const request = {
    url: 'http://localhost/firmware',
    fileName: 'firmware.bin',
    onProgress: jest.fn(),
    signal: controller.signal,
  };
  const files = createFiles(blobUtil);
  return { files, blobUtil, transfer, request, controller };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a download bypasses the HTTP cache and writes to the private directory', () => {
  const { files, blobUtil, request } = createSubject();

  files.download(request);

  expect(blobUtil.config).toHaveBeenCalledWith({ path: FILE_PATH });
  expect(blobUtil.fetch).toHaveBeenCalledWith('GET', request.url, {
    'Cache-Control': 'no-store',
  });
});

test('a download reports the status of an error page', async () => {
  const { files, transfer, request } = createSubject();

  const result = files.download(request);
  transfer.respond(404);

  expect(await result).toEqual({ status: 404 });
});

test('a download rejects after 60 s without progress', async () => {
  const { files, transfer, request } = createSubject();

  const result = files.download(request);
  transfer.reportProgress(100);
  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('canceled');
});

test('a slow download continues while it makes progress', async () => {
  const { files, transfer, request } = createSubject();

  const result = files.download(request);
  jest.advanceTimersByTime(59_000);
  transfer.reportProgress(100);
  jest.advanceTimersByTime(59_000);
  transfer.respond(200);

  expect(await result).toEqual({ status: 200 });
  expect(request.onProgress).toHaveBeenCalledWith(100);
});

test.each(['download', 'upload'])('an abort rejects a %s', async method => {
  const { files, request, controller } = createSubject();

  const result = files[method](request);
  controller.abort();

  await expect(result).rejects.toThrow('canceled');
});

test('a signal that is already aborted rejects the transfer', async () => {
  const { files, request, controller } = createSubject();

  controller.abort();

  await expect(files.download(request)).rejects.toThrow('canceled');
});

test('an upload streams the file and returns the response', async () => {
  const { files, blobUtil, transfer, request } = createSubject();

  const result = files.upload(request);
  transfer.respond(409, 'refused');

  expect(await result).toEqual({ status: 409, body: 'refused' });
  expect(blobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    request.url,
    { 'Content-Type': 'application/octet-stream' },
    `wrapped:${FILE_PATH}`,
  );
});

test('a digest has a numeric size', async () => {
  const { files } = createSubject([FILE_PATH]);

  expect(await files.getDigest('firmware.bin')).toEqual({
    sizeBytes: 2048,
    sha256: '0a1b',
  });
});

test('a fresh install has no files and nothing to remove', async () => {
  const { files } = createSubject();

  expect(await files.listFileNames()).toEqual([]);
  expect(await files.getDigest('firmware.bin')).toBeNull();
  await expect(files.remove('firmware.bin')).resolves.toBeUndefined();
});

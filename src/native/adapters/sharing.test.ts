import { createSharing } from './sharing';

async function shareFile(fileName) {
  const share = { open: jest.fn() };
  const fs = { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() };
  await createSharing(share, fs).shareTextFile({
    fileName,
    mimeType: 'text/csv',
    content: 'a,b',
  });
  return {
    writeArguments: fs.writeFile.mock.calls[0],
    shareOptions: share.open.mock.calls[0][0],
  };
}

test('shares a cached file, and does not treat a cancel as a failure', async () => {
  const { writeArguments, shareOptions } = await shareFile('history.csv');

  expect(writeArguments).toEqual(['/cache/history.csv', 'a,b', 'utf8']);
  expect(shareOptions).toEqual({
    url: 'file:///cache/history.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('a file name with path and URL characters stays one file', async () => {
  const { writeArguments, shareOptions } = await shareFile('../Van #2.csv');

  expect(writeArguments[0]).toBe('/cache/..-Van #2.csv');
  expect(shareOptions.url).toBe('file:///cache/..-Van%20%232.csv');
});

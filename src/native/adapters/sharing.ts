import type { FS } from 'react-native-blob-util';
import type Share from 'react-native-share';

import type { Sharing } from '../NativeServices';

export function createSharing(share: typeof Share, fs: FS): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, content }) {
      // The library's Android file provider serves the cache directory, with no storage permission.
      const pathSafeName = fileName.replaceAll('/', '-');
      await fs.writeFile(
        `${fs.dirs.CacheDir}/${pathSafeName}`,
        content,
        'utf8',
      );
      await share.open({
        url: `file://${fs.dirs.CacheDir}/${encodeURIComponent(pathSafeName)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}

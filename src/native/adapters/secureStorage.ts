import type { SensitiveInfoApi } from 'react-native-sensitive-info';

import type { SecureStorage } from '../NativeServices';

/** Any other `accessControl`, the default included, prompts for biometrics on each read. */
const OPTIONS = { service: 'wattkeep', accessControl: 'none' } as const;

export function createSecureStorage(
  sensitiveInfo: SensitiveInfoApi,
): SecureStorage {
  return {
    async getItem(key) {
      const item = await sensitiveInfo.getItem(key, OPTIONS);
      return item?.value ?? null;
    },
    async setItem(key, value) {
      await sensitiveInfo.setItem(key, value, OPTIONS);
    },
    async removeItem(key) {
      await sensitiveInfo.deleteItem(key, OPTIONS);
    },
  };
}

import type { BrowserContextOptions } from '@playwright/test';

import { getStorageKey } from '../../../dev/preview/phone/storage';
import type { Account } from '../../../dev/seed/Account';

/** What the app has stored after a sign-in, in the first stored format, which every later release reads. */
export function createSignedInStorage(
  previewUrl: string,
  phoneId: string,
  { token, user }: Account,
): BrowserContextOptions['storageState'] {
  const session = {
    version: 1,
    state: { user, tokenIssuedAt: Date.now(), deviceToken: null },
  };
  const localStorage = [
    {
      name: getStorageKey(phoneId, 'keyValue', 'session'),
      value: JSON.stringify(session),
    },
    { name: getStorageKey(phoneId, 'secure', 'sessionToken'), value: token },
  ];
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

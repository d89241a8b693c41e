import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../native/NativeServices';
import { createPersistentStore } from './createPersistentStore';

/** A notification that reached this phone. `receivedAt` is in epoch milliseconds. */
interface Receipt {
  id: string;
  receivedAt: number;
  isDisplayed: boolean;
}

export interface Inbox {
  receipts: Receipt[];
  hasUnread: boolean;
}

export const EMPTY_INBOX: Inbox = { receipts: [], hasUnread: false };

export type InboxStore = StoreApi<Inbox>;

export function createInboxStore(storage: KeyValueStorage): InboxStore {
  return createPersistentStore(storage, {
    storageKey: 'inbox',
    initialState: EMPTY_INBOX,
  });
}

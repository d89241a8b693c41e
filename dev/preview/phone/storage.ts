import type {
  KeyValueStorage,
  SecureStorage,
} from '../../../src/native/NativeServices';

type StorageArea = 'secure' | 'keyValue';

/** The localStorage key under which a phone keeps an item. */
export function getStorageKey(
  phoneId: string,
  area: StorageArea,
  key: string,
): string {
  return `${phoneId}/${area}/${key}`;
}

export function createKeyValueStorage(
  phoneId: string,
  area: StorageArea = 'keyValue',
): KeyValueStorage {
  const getKey = (key: string): string => getStorageKey(phoneId, area, key);
  return {
    getItem: key => localStorage.getItem(getKey(key)),
    setItem: (key, value) => localStorage.setItem(getKey(key), value),
    removeItem: key => localStorage.removeItem(getKey(key)),
  };
}

export function createSecureStorage(phoneId: string): SecureStorage {
  const storage = createKeyValueStorage(phoneId, 'secure');
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}

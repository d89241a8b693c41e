import type { MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../NativeServices';

export function createKeyValueStorage(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
  };
}

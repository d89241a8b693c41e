import { createKeyValueStorage } from './keyValueStorage';
import { createSecureStorage } from './secureStorage';

function createFakeSensitiveInfo() {
  const items = new Map();
  return {
    items,
    getItem: async (key, { service }) => items.get(`${service}/${key}`) ?? null,
    setItem: async (key, value, { service, accessControl }) =>
      items.set(`${service}/${key}`, { value, accessControl }),
    deleteItem: async (key, { service }) => items.delete(`${service}/${key}`),
  };
}

describe('secure storage', () => {
  test('returns a value until it is removed', async () => {
    const storage = createSecureStorage(createFakeSensitiveInfo());

    await storage.setItem('token', 'abc');
    expect(await storage.getItem('token')).toBe('abc');

    await storage.removeItem('token');
    expect(await storage.getItem('token')).toBeNull();
  });

  test('stores a value without a biometric prompt', async () => {
    const sensitiveInfo = createFakeSensitiveInfo();

    await createSecureStorage(sensitiveInfo).setItem('token', 'abc');

    expect([...sensitiveInfo.items.values()]).toEqual([
      { value: 'abc', accessControl: 'none' },
    ]);
  });

  test('rejects a read on a locked phone instead of reporting no value', async () => {
    const storage = createSecureStorage({
      getItem: () => Promise.reject(new Error('Device locked')),
    });

    await expect(storage.getItem('token')).rejects.toThrow('Device locked');
  });
});

test('key-value storage returns a value until it is removed', () => {
  const items = new Map();
  const storage = createKeyValueStorage({
    getString: key => items.get(key),
    set: (key, value) => items.set(key, value),
    remove: key => items.delete(key),
  });

  storage.setItem('appearance', 'dark');
  expect(storage.getItem('appearance')).toBe('dark');

  storage.removeItem('appearance');
  expect(storage.getItem('appearance')).toBeNull();
});

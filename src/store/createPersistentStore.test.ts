import { createFakeServices } from '../../test/support/fakeServices';
import { createPersistentStore } from './createPersistentStore';

function createStorage(storedValue) {
  const { keyValueStorage } = createFakeServices();
  keyValueStorage.setItem('test', storedValue);
  return keyValueStorage;
}

test('a stored state is loaded synchronously, with defaults for new fields', () => {
  const storage = createStorage('{"version":1,"state":{"count":3}}');

  const store = createPersistentStore(storage, {
    storageKey: 'test',
    initialState: { count: 0, label: 'none' },
  });

  expect(store.getState()).toEqual({ count: 3, label: 'none' });
});

test('only the migrations after the stored version run, in order', () => {
  const storage = createStorage('{"version":2,"state":{"steps":[]}}');
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map(step => state => ({
    steps: [...state.steps, step],
  }));

  const store = createPersistentStore(storage, {
    storageKey: 'test',
    initialState: { steps: [] },
    migrations,
  });

  expect(store.getState().steps).toEqual(['2 to 3', '3 to 4']);
});

test('an unreadable value gives the initial state', () => {
  const store = createPersistentStore(createStorage('{"vers'), {
    storageKey: 'test',
    initialState: { count: 0 },
  });

  expect(store.getState()).toEqual({ count: 0 });
});

import { createRepository } from '@/storage/createRepository';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { Repository } from '@/storage/Repository';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { SimulatedDevice, StorageBackend } from '../simulatedDevice';

function createIndexedDbStorage(): KeyValueStorage {
  const database = createStore('brimful-storage', 'items');
  return {
    getAllKeys: () => keys<string>(database),
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    async multiGet(itemKeys) {
      const values = await getMany<string>(itemKeys, database);
      return itemKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, database),
    multiRemove: (itemKeys) => delMany(itemKeys, database),
  };
}

export function createBrowserRepository(device: SimulatedDevice): Repository {
  const repositories: Record<StorageBackend, Repository> = {
    asyncStorage: createRepository(AsyncStorage),
    indexedDb: createRepository(createIndexedDbStorage()),
  };
  const getRepository = (): Repository =>
    repositories[device.persistentState.getState().storageBackend];

  return {
    loadData: () => getRepository().loadData(),
    clearData: () => getRepository().clearData(),
    async saveData(data) {
      if (device.transientState.getState().isWriteFailing) {
        throw new Error('saveData failed because isWriteFailing is true');
      }
      await getRepository().saveData(data);
    },
  };
}

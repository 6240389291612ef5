import type { AppData } from '@/domain/model';
import { createRepository } from '@/storage/createRepository';

import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';

/** Returns the real repository on fake storage, loaded and holding data if given. */
export async function openRepository(data?: AppData) {
  const storage = createFakeKeyValueStorage();
  const repository = createRepository(storage);
  await repository.loadData();
  if (data) await repository.saveData(data);
  return { storage, repository, loadAfterRestart: () => createRepository(storage).loadData() };
}

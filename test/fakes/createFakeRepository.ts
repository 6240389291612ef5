import type { AppData } from '@/domain/model';
import type { LoadErrorCode, LoadResult } from '@/storage/Repository';

import { createFailureInjector } from './createFailureInjector';

export function createFakeRepository(initialData: AppData | null = null) {
  const failures = createFailureInjector<'saveData' | 'clearData'>();
  let isWritable = true;

  const repository = {
    failures,
    /** The stored data; null when storage is empty. */
    data: initialData,
    /** While set, loadData fails with it. */
    loadErrorCode: null as LoadErrorCode | null,
    saveCount: 0,

    async loadData(): Promise<LoadResult> {
      const { data, loadErrorCode } = repository;
      isWritable = loadErrorCode === null || loadErrorCode === 'corrupt';
      if (loadErrorCode) return { status: 'failed', errorCode: loadErrorCode };
      return data ? { status: 'loaded', data } : { status: 'empty' };
    },
    async saveData(data: AppData) {
      failures.throwIfFailing('saveData');
      if (!isWritable) throw new Error('saveData is disabled until loadData succeeds');
      repository.data = data;
      repository.loadErrorCode = null;
      repository.saveCount += 1;
    },
    async clearData() {
      failures.throwIfFailing('clearData');
      repository.data = null;
      repository.loadErrorCode = null;
      isWritable = true;
    },
  };
  return repository;
}

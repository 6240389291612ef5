import type { AppData } from '@/domain/model';

/**
 * - `corrupt`: the data did not parse. It is preserved under a backup key, and writes are allowed.
 * - `readFailed`: storage threw. Writes are rejected until a load succeeds.
 * - `newerVersion`: a later release wrote the data. Writes are rejected.
 */
export type LoadErrorCode = 'corrupt' | 'readFailed' | 'newerVersion';

export type LoadResult =
  | { status: 'loaded'; data: AppData }
  | { status: 'empty' }
  | { status: 'failed'; errorCode: LoadErrorCode };

/** Callers await each call before they make the next. */
export interface Repository {
  loadData(): Promise<LoadResult>;
  /** Stores data atomically. After a rejection, the next load returns the previous data. */
  saveData(data: AppData): Promise<void>;
  /** Removes every key, including preserved unreadable data, and allows writes again. */
  clearData(): Promise<void>;
}

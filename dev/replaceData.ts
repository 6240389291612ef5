import type { AppData } from '@/domain/model';
import type { AppStore } from '@/store/createAppStore';

/** Saves data and waits for reminders and widgets to follow. Rejects when the save fails. */
export async function replaceData(store: AppStore, data: AppData): Promise<void> {
  const result = await store.commitChange(() => data);
  if (!result.isSaved) {
    throw new Error(`Saving ${data.wishes.length} wishes failed with "${result.errorCode}"`);
  }
  await store.waitUntilIdle();
}

/** Replaces the wishes, deposits and categories with those of data, and keeps the settings. */
export function replaceCollections(store: AppStore, data: AppData): Promise<void> {
  const settings = { ...store.state.getState().data.settings, widgetJarWishId: null };
  return replaceData(store, { ...data, settings });
}

import type { AppStore } from '@/store/createAppStore';

/** Call it before the app mounts. Resolves when the first load ends, with or without an error. */
export function waitUntilLoaded(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.state.subscribe(({ isLoaded }) => {
      if (!isLoaded) return;
      unsubscribe();
      resolve();
    });
  });
}

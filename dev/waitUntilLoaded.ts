import type { AppStore } from '@/store/createAppStore';

/** Resolves when the first load has ended, with or without an error. */
export async function waitUntilLoaded(store: AppStore): Promise<void> {
  if (store.state.getState().isLoaded) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = store.state.subscribe(({ isLoaded }) => {
      if (!isLoaded) return;
      unsubscribe();
      resolve();
    });
  });
}

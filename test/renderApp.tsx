import { act, renderRouter } from 'expo-router/testing-library';

import type { AppData } from '@/domain/model';
import { AppProviders } from '@/features/startup/components/AppProviders';
import { createRuntime } from '@/features/startup/services/createRuntime';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

interface RenderOptions {
  data?: AppData;
  url?: string;
  services?: FakeServices;
}

/** Renders the real routes, store and domain over fake services, under Jest's fake timers. */
export async function renderApp({
  data,
  url = '/',
  services = createFakeServices(),
}: RenderOptions = {}) {
  if (data) services.repository.data = data;
  const runtime = createRuntime(services);
  await runtime.store.loadData();
  await runtime.store.waitUntilIdle();

  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });

  /** Finishes pending saves, their listeners and short animations. Toasts stay visible. */
  async function waitUntilIdle() {
    await act(() => jest.advanceTimersByTimeAsync(300));
    await act(() => runtime.store.waitUntilIdle());
  }

  await waitUntilIdle();
  return {
    services,
    runtime,
    waitUntilIdle,
    getPathname: view.getPathname,
    getData: () => runtime.store.state.getState().data,
  };
}

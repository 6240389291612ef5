import { act, renderRouter } from 'expo-router/testing-library';

import type { AppData } from '@/domain/model';
import { AppProviders } from '@/features/startup/components/AppProviders';
import { createRuntime } from '@/features/startup/services/createRuntime';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { advanceTimers } from './interactions';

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

  async function waitUntilIdle() {
    await advanceTimers();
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

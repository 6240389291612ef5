import type { Change } from '@/domain/change';
import type { AppData } from '@/domain/model';
import { createRuntime } from '@/features/startup/services/createRuntime';

import { createFakeServices, type FakeServices } from './createFakeServices';

/** Returns a runtime on fake services that has loaded data and run its save listeners. */
export async function startRuntime(
  data: AppData | null = null,
  services: FakeServices = createFakeServices(),
) {
  if (data) services.repository.data = data;
  const runtime = createRuntime(services);
  const { store } = runtime;
  await store.loadData();
  await store.waitUntilIdle();

  return {
    ...runtime,
    services,
    getData: () => store.state.getState().data,
    async commitAndWait(change: Change) {
      const result = await store.commitChange(change);
      await store.waitUntilIdle();
      return result;
    },
    async enterForeground() {
      services.system.enterForeground();
      await store.waitUntilIdle();
    },
  };
}

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

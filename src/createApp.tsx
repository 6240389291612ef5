import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { AppProviders } from '@/features/startup/components/AppProviders';
import type { Runtime } from '@/features/startup/services/createRuntime';

/** Starts loading the stored data and returns the root component. */
export function createApp(runtime: Runtime): ComponentType {
  void runtime.store.loadData();
  return function App() {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  };
}

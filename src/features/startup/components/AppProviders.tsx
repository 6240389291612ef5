import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { CelebrationProvider } from '@/components/brand/CelebrationProvider';
import { ToastProvider } from '@/components/toast/ToastProvider';
import { AppearanceProvider } from '@/features/settings/components/AppearanceProvider';
import { LocaleProvider } from '@/features/settings/components/LocaleProvider';

import { RuntimeContext } from '../hooks/useRuntime';
import type { Runtime } from '../services/createRuntime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Renders nothing until the settings are read, so that no frame has the wrong theme or language. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement | null {
  const isLoaded = useStore(runtime.store.state, (state) => state.isLoaded);

  useEffect(() => {
    if (isLoaded) runtime.services.system.hideSplashScreen();
  }, [runtime, isLoaded]);

  if (!isLoaded) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <LocaleProvider>
            <AppearanceProvider>
              <ToastProvider>
                <CelebrationProvider>{children}</CelebrationProvider>
              </ToastProvider>
            </AppearanceProvider>
          </LocaleProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}

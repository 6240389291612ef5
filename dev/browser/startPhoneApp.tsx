import { createApp } from '@/createApp';
import { createRuntime, type Runtime } from '@/features/startup/services/createRuntime';
import { resolveLocale } from '@/i18n/resolveLocale';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { waitUntilLoaded } from '../waitUntilLoaded';
import { createDevControls } from './createDevControls';
import { DEV_CONTROLS_EVENT } from './DevControls';
import { isolateDragGesture } from './isolateDragGesture';
import { ConfirmationDialog } from './overlays/ConfirmationDialog';
import { NotificationBanner } from './overlays/NotificationBanner';
import { SystemBars } from './overlays/SystemBars';
import { createBrowserServices } from './services/createBrowserServices';
import { openSimulatedDevice } from './simulatedDevice';

/** The lang attribute selects the fallback font for Chinese, Japanese and Korean text. */
function syncDocumentLanguage({ store, services }: Runtime): void {
  store.state.subscribe(({ data }, previousState) => {
    if (previousState.isLoaded && data.settings === previousState.data.settings) return;
    const { language } = resolveLocale(data.settings.language, services.system.getLocales());
    document.documentElement.lang = language;
  });
}

export async function startPhoneApp(): Promise<void> {
  const device = await openSimulatedDevice();
  const runtime = createRuntime(await createBrowserServices(device));
  const App = createApp(runtime);

  function PhoneScreen(): ReactElement {
    return (
      <>
        <App />
        <SystemBars device={device} />
        <NotificationBanner device={device} />
        <ConfirmationDialog device={device} />
      </>
    );
  }

  syncDocumentLanguage(runtime);
  isolateDragGesture();
  registerRootComponent(PhoneScreen);

  await waitUntilLoaded(runtime.store);
  // window.parent is the frame page, or this window when there is no frame.
  window.brimfulDev = createDevControls(runtime, device);
  window.parent.brimfulDev = window.brimfulDev;
  window.parent.dispatchEvent(new Event(DEV_CONTROLS_EVENT));
}

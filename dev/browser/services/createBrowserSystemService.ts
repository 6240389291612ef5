import type { DialogService } from '@/device/interfaces/DialogService';
import type { SystemService } from '@/device/interfaces/SystemService';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import { emitForegroundEvent, PERMISSION_NAMES, type SimulatedDevice } from '../simulatedDevice';
import { setPermission } from './permissions';

export function createBrowserSystemService(
  device: SimulatedDevice,
  dialogs: DialogService,
): SystemService {
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') emitForegroundEvent(device);
  });

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocales,
    applyAppearance(appearance, backgroundColor) {
      document.documentElement.dataset.appearance = appearance;
      document.body.style.backgroundColor = backgroundColor;
    },
    async openLink(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
    async openAppSettings() {
      const isAllowed = await dialogs.requestConfirmation({
        title: 'System settings',
        message: 'Allow Brimful to use notifications and the camera?',
        confirmLabel: 'Allow',
        cancelLabel: 'Not now',
      });
      if (isAllowed) {
        await Promise.all(PERMISSION_NAMES.map((name) => setPermission(device, name, 'granted')));
      }
      emitForegroundEvent(device);
    },
    addForegroundListener(listener) {
      device.foregroundListeners.add(listener);
      return () => device.foregroundListeners.delete(listener);
    },
    // The page has no splash screen, and the stand-ins cache no files.
    hideSplashScreen() {},
    async clearLibraryCaches() {},
  };
}

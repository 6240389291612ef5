import type { SystemService } from '@/device/interfaces/SystemService';
import type { Appearance } from '@/domain/settings';
import type { DeviceLocale } from '@/i18n/resolveLocale';

import { createFailureInjector } from './createFailureInjector';

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageCode: 'en',
    languageScriptCode: null,
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    ...overrides,
  };
}

export function createFakeSystem() {
  const failures = createFailureInjector<keyof SystemService>();
  const foregroundListeners = new Set<() => void>();

  const system = {
    failures,
    foregroundListeners,
    locales: [buildDeviceLocale()],
    appliedAppearance: null as { appearance: Appearance; backgroundColor: string } | null,
    isSplashScreenVisible: true,
    openedLinks: [] as string[],
    cacheClearCount: 0,

    /** Simulates the app's return from the background. */
    enterForeground() {
      foregroundListeners.forEach((listener) => listener());
    },

    appVersion: '1.0.0',
    getLocales: (): DeviceLocale[] => system.locales,
    applyAppearance(appearance: Appearance, backgroundColor: string) {
      system.appliedAppearance = { appearance, backgroundColor };
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    async openLink(url: string) {
      failures.throwIfFailing('openLink', url);
      system.openedLinks.push(url);
    },
    async openAppSettings() {
      failures.throwIfFailing('openAppSettings');
    },
    async clearLibraryCaches() {
      failures.throwIfFailing('clearLibraryCaches');
      system.cacheClearCount += 1;
    },
    addForegroundListener(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
  };
  return system;
}

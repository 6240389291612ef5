import type { Appearance } from '@/domain/settings';
import type { DeviceLocale } from '@/i18n/resolveLocale';

export interface SystemService {
  appVersion: string;
  /** Returns the user's locales in order of preference. */
  getLocales(): DeviceLocale[];
  /** Sets the appearance of native dialogs and the color behind the app's views. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
  hideSplashScreen(): void;
  openLink(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Deletes the copies that the pickers, the camera and the image libraries keep in the cache. */
  clearLibraryCaches(): Promise<void>;
  /** Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
}

import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Linking } from 'react-native';

import { deleteIfExists } from './files/localFiles';
import type { SystemService } from './interfaces/SystemService';

/** The Expo modules use the same directory names on both platforms. */
const LIBRARY_CACHE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Keeps the splash screen visible until hideSplashScreen is called. */
export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocales,
    applyAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
    async openLink(url) {
      await openBrowserAsync(url);
    },
    openAppSettings: () => Linking.openSettings(),
    async clearLibraryCaches() {
      for (const name of LIBRARY_CACHE_DIRECTORIES) {
        deleteIfExists(new Directory(Paths.cache, name));
      }
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}

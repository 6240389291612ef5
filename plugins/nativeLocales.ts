import type { ExpoConfig } from 'expo/config';
import mapValues from 'lodash/mapValues';

import { getAndroidWidgetStrings } from './widgetDefinitions';
import { CATALOGS } from '../src/i18n/catalogs';

/** Expo writes each value of `locales` between double quotes without escaping it. */
function escapeQuotes(text: string): string {
  return text.replace(/["\\]/g, '\\$&');
}

/** Each key is nested under its platform: an iOS key in Android's resources fails release lint. */
export function createNativeLocales(): ExpoConfig['locales'] {
  return mapValues(CATALOGS, (catalog) => ({
    ios: {
      NSCameraUsageDescription: escapeQuotes(catalog.native.cameraPermission),
      NSPhotoLibraryUsageDescription: escapeQuotes(catalog.native.photosPermission),
    },
    android: mapValues(getAndroidWidgetStrings(catalog), escapeQuotes),
  }));
}

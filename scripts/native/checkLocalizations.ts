import assert from 'node:assert/strict';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import mapValues from 'lodash/mapValues';

import { LANGUAGES } from '@/domain/settings';
import type { Catalog } from '@/i18n/Catalog';
import { CATALOGS } from '@/i18n/catalogs';

import { readText } from './readFiles';
import { runCheck } from './runCheck';
import { WIDGETS } from '../../plugins/widgetDefinitions';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

interface StringCatalog {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
}

function readTranslations(
  targetDirectory: string,
  language: string,
): Record<string, string | undefined> {
  const catalog: StringCatalog = JSON.parse(readText(targetDirectory, 'Localizable.xcstrings'));
  return mapValues(catalog.strings, (entry) => entry.localizations[language]?.stringUnit.value);
}

/** Looks up each string key of a Swift file in the string catalog beside it, in source order. */
function translateSwiftFile(swiftPath: string, language: string): (string | undefined)[] {
  const translations = readTranslations(path.dirname(swiftPath), language);
  const keyPattern = /(?:configurationDisplayName\(|description\(|localized: )"(.+)"\)/g;
  return [...readText(swiftPath).matchAll(keyPattern)].map(([, key = '']) => translations[key]);
}

/** Returns the strings by resource name, without the quotes that enclose a value. */
async function readAndroidStrings(valuesDirectory: string): Promise<Record<string, string>> {
  const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({
    path: path.join(valuesDirectory, 'strings.xml'),
  });
  const items = resources.string ?? [];
  return Object.fromEntries(items.map((item) => [item.$.name, item._.replace(/^"(.*)"$/, '$1')]));
}

function assertAndroidStrings(strings: Record<string, string>, { widgets }: Catalog): void {
  for (const { key } of WIDGETS) {
    assert.equal(strings[`${key}_widget_name`], widgets.kinds[key].name);
    assert.equal(strings[`${key}_widget_description`], widgets.kinds[key].description);
  }
}

function assertIosStrings(projectRoot: string, language: string, catalog: Catalog): void {
  const { native, widgets } = catalog;
  assert.deepEqual(
    readText(projectRoot, `ios/Brimful/Supporting/${language}.lproj/InfoPlist.strings`).split('\n'),
    [
      `NSCameraUsageDescription = ${JSON.stringify(native.cameraPermission)};`,
      `NSPhotoLibraryUsageDescription = ${JSON.stringify(native.photosPermission)};`,
    ],
  );
  for (const { name, key } of WIDGETS) {
    assert.deepEqual(
      translateSwiftFile(path.join(projectRoot, `ios/ExpoWidgetsTarget/${name}.swift`), language),
      [widgets.kinds[key].name, widgets.kinds[key].description],
    );
  }
  assert.deepEqual(
    translateSwiftFile(path.join(projectRoot, 'targets/watch/BrimfulWatchApp.swift'), language),
    [native.watchNotSyncedTitle, native.watchNotSyncedMessage],
  );
}

export async function checkLocalizations(projectRoot: string): Promise<void> {
  const resourceDirectory = path.join(projectRoot, RESOURCE_DIRECTORY);

  runCheck('Localization: iOS declares every language', () => {
    const infoPlist = plist.parse(readText(projectRoot, 'ios/Brimful/Info.plist'));
    assert.deepEqual(new Set(infoPlist.CFBundleLocalizations), new Set(LANGUAGES));
  });

  runCheck('Localization: Android declares every language', () => {
    const localeConfig = readText(resourceDirectory, 'xml/locales_config.xml');
    assert.deepEqual(new Set(localeConfig.match(/(?<=android:name=")[^"]+/g)), new Set(LANGUAGES));
  });

  const defaultStrings = await readAndroidStrings(path.join(resourceDirectory, 'values'));
  runCheck("Localization: Android's default widget strings are English", () => {
    assertAndroidStrings(defaultStrings, CATALOGS.en);
  });

  for (const [language, catalog] of Object.entries(CATALOGS)) {
    const androidStrings = await readAndroidStrings(
      path.join(resourceDirectory, `values-b+${language.replace('-', '+')}`),
    );
    runCheck(`Localization: ${language} has its permission, widget and watch strings`, () => {
      assertIosStrings(projectRoot, language, catalog);
      assertAndroidStrings(androidStrings, catalog);
    });
  }
}

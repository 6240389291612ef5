import assert from 'node:assert/strict';
import { accessSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { readText } from './readFiles';
import { runCheck } from './runCheck';
import { WIDGETS } from '../../plugins/widgetDefinitions';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function listPermissions({ manifest }: AndroidManifest, options: { isRemoved: boolean }): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((element) => (element.$['tools:node'] === 'remove') === options.isRemoved)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

function checkPermissions(mainManifest: AndroidManifest, releaseManifest: AndroidManifest): void {
  runCheck("Android: the app's manifest requests only the expected permissions", () => {
    assert.deepEqual(listPermissions(mainManifest, { isRemoved: false }), [
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  runCheck('Android: microphone, overlay, storage, push and referrer access are removed', () => {
    assert.deepEqual(listPermissions(mainManifest, { isRemoved: true }), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  runCheck('Android: the release build removes INTERNET', () => {
    assert.deepEqual(listPermissions(releaseManifest, { isRemoved: true }), ['INTERNET']);
  });
}

function checkIntentFilters(manifest: AndroidManifest): void {
  runCheck('Android: the app opens app:// links', () => {
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['app']);
  });

  runCheck('Android: the app receives shared text and no other type', () => {
    const mimeTypes = getMainActivityOrThrow(manifest)
      ['intent-filter']?.flatMap((filter) => filter.data ?? [])
      .flatMap((data) => data.$['android:mimeType'] ?? []);
    assert.deepEqual(mimeTypes, ['text/plain']);
  });
}

function checkWidgetReceivers(manifest: AndroidManifest, mainDirectory: string): void {
  const receivers = getMainApplicationOrThrow(manifest).receiver ?? [];
  for (const { name } of WIDGETS) {
    runCheck(`Android: ${name} has an unexported receiver, a class and a preview`, () => {
      const receiver = receivers.find((element) => element.$['android:name'] === `.widget.${name}`);
      assert.equal(receiver?.$['android:exported'], 'false');
      accessSync(path.join(mainDirectory, `java/app/brimful/widget/${name}.java`));
      accessSync(path.join(mainDirectory, `res/drawable/${name.toLowerCase()}_preview.png`));
    });
  }
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const mainDirectory = path.join(projectRoot, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const releaseManifest = await readAndroidManifestAsync(
    path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
  );
  const gradleProperties = readText(projectRoot, 'android/gradle.properties');

  checkPermissions(manifest, releaseManifest);
  checkIntentFilters(manifest);
  checkWidgetReceivers(manifest, mainDirectory);

  runCheck('Android: cloud backup is off', () => {
    assert.equal(getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  });

  runCheck("Android: AsyncStorage's database limit is raised", () => {
    assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=1024$/m);
  });

  runCheck('Android: the barcode scanner is disabled', () => {
    assert.match(gradleProperties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  });
}

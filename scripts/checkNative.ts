import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';
import { checkLocalizations } from './native/checkLocalizations';
import { checkNativeModules } from './native/checkNativeModules';
import { checkWatchApp } from './native/checkWatchApp';
import { prebuildProject } from './native/prebuildProject';

async function checkNative(): Promise<void> {
  // On macOS the temporary directory is behind a symbolic link, which breaks relative paths.
  const temporaryDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'brimful-native-')));
  try {
    const projectRoot = path.join(temporaryDirectory, 'project');
    prebuildProject(projectRoot);
    checkIosProject(projectRoot);
    await checkAndroidProject(projectRoot);
    await checkLocalizations(projectRoot);
    checkNativeModules(projectRoot);
    checkWatchApp(projectRoot);
    checkBundles(path.join(temporaryDirectory, 'bundles'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkNative();

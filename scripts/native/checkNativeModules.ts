import assert from 'node:assert/strict';

import { listFiles, readText } from './readFiles';
import { runCheck } from './runCheck';
import { runExpoTool } from './runExpoTool';

const PATCHED_SOURCE_PATH =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

interface AutolinkingResult {
  modules: { packageName: string; modules?: { class: string }[] }[];
  configuration?: { buildFromSource?: string[] };
}

function resolveAutolinking(projectRoot: string, platform: 'apple' | 'android'): AutolinkingResult {
  const commandLine = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  return JSON.parse(runExpoTool(commandLine, projectRoot));
}

export function checkNativeModules(projectRoot: string): void {
  const appleResult = resolveAutolinking(projectRoot, 'apple');
  const androidResult = resolveAutolinking(projectRoot, 'android');

  runCheck('Modules: iOS links the watch module', () => {
    const watchSync = appleResult.modules.find(({ packageName }) => packageName === 'watch-sync');
    assert.equal(watchSync?.modules?.[0]?.class, 'WatchSyncModule');
  });

  runCheck('Modules: Android omits expo-widgets, which duplicates WorkManager classes', () => {
    assert.equal(
      androidResult.modules.find(({ packageName }) => packageName === 'expo-widgets'),
      undefined,
    );
  });

  runCheck('Modules: Android builds expo-camera from source, which omits ML Kit', () => {
    assert.deepEqual(androidResult.configuration?.buildFromSource, ['expo-camera']);
  });

  runCheck('Modules: the patch that hides Android widget images is applied', () => {
    const patchPath = listFiles('patches', '.patch').find((filePath) =>
      filePath.includes('react-native-android-widget'),
    );
    assert.ok(patchPath, 'patches/ has no patch for react-native-android-widget');
    const source = readText(PATCHED_SOURCE_PATH);
    const addedLines = readText(patchPath).match(/(?<=^\+)[^+\r\n].*/gm);
    assert.ok(addedLines, `${patchPath} adds no line`);
    assert.deepEqual(
      addedLines.filter((line) => !source.includes(line)),
      [],
    );
  });
}

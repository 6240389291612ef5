import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createEmptyData } from '@/domain/model';
import { createSnapshot } from '@/domain/snapshot/createSnapshot';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { getDeviceCurrency, resolveLocale } from '@/i18n/resolveLocale';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import type { WidgetName } from '@/widgets/selectWidgetWishes';

import { findImageUris } from './widgetImageFiles';
import { listThumbnails } from './widgetImages';
import { readJsonFile } from '../interfaces/fileContents';
import type { FileStore } from '../interfaces/FileStore';

/** A widget can be added before the app has ever run, when there is no snapshot file. */
async function readSnapshot(documentFiles: FileStore): Promise<Snapshot> {
  const snapshot = await readJsonFile<Snapshot>(documentFiles, SNAPSHOT_PATH);
  if (snapshot) return snapshot;
  const locales = getLocales();
  return createSnapshot(
    createEmptyData(getDeviceCurrency(locales)),
    resolveLocale('system', locales),
  );
}

/** Registers the headless task that Android runs when a widget is added, resized or refreshed. */
export function registerWidgetTask(documentFiles: FileStore): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const snapshot = await readSnapshot(documentFiles);
    const thumbnailUris = await findImageUris(
      documentFiles,
      listThumbnails(snapshot, documentFiles),
    );
    const widgetName = widgetInfo.widgetName as WidgetName;
    renderWidget(renderAndroidWidget({ ...widgetInfo, widgetName }, snapshot, thumbnailUris));
  });
}

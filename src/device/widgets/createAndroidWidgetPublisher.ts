import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import { WIDGET_NAMES } from '@/widgets/selectWidgetWishes';

import { deleteUnusedImages, findImageUris, writeMissingImages } from './widgetImageFiles';
import { listThumbnails } from './widgetImages';
import type { FileStore } from '../interfaces/FileStore';
import type { SnapshotPublisher } from '../interfaces/SnapshotPublisher';

export function createAndroidWidgetPublisher(documentFiles: FileStore): SnapshotPublisher {
  return {
    async publishSnapshot(snapshot) {
      const thumbnails = listThumbnails(snapshot, documentFiles);
      await writeMissingImages(documentFiles, thumbnails);
      const thumbnailUris = await findImageUris(documentFiles, thumbnails);
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: ({ width, height }) =>
            renderAndroidWidget({ widgetName, width, height }, snapshot, thumbnailUris),
        });
      }
      await deleteUnusedImages(documentFiles, thumbnails);
    },
  };
}

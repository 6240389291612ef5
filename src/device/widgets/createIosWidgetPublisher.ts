import { Directory } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import once from 'lodash/once';

import { createIosProps } from '@/widgets/ios/createIosProps';
import { IOS_LAYOUTS } from '@/widgets/ios/iosLayouts';
import { WIDGET_NAMES } from '@/widgets/selectWidgetWishes';

import { deleteUnusedImages, findImageUris, writeMissingImages } from './widgetImageFiles';
import { listScenes, listThumbnails } from './widgetImages';
import { createFileStore } from '../files/createFileStore';
import type { FileStore } from '../interfaces/FileStore';
import type { SnapshotPublisher } from '../interfaces/SnapshotPublisher';

export function createIosWidgetPublisher(documentFiles: FileStore): SnapshotPublisher {
  const widgets = WIDGET_NAMES.map((name) => ({
    name,
    widget: createWidget(name, IOS_LAYOUTS[name]),
  }));
  // widgetsDirectory is null in a build signed without the app group. The app must still start.
  const getAppGroupFiles = once(() => createFileStore(new Directory(widgetsDirectory)));

  return {
    async publishSnapshot(snapshot) {
      const appGroupFiles = getAppGroupFiles();
      const thumbnails = listThumbnails(snapshot, documentFiles);
      const scenes = listScenes(snapshot.theme);
      const images = [...thumbnails, ...scenes];
      await writeMissingImages(appGroupFiles, images);
      const imageUris = {
        thumbnailUris: await findImageUris(appGroupFiles, thumbnails),
        sceneUris: await findImageUris(appGroupFiles, scenes),
      };
      for (const { name, widget } of widgets) {
        widget.updateSnapshot(createIosProps(name, snapshot, imageUris));
      }
      await deleteUnusedImages(appGroupFiles, images);
    },
  };
}

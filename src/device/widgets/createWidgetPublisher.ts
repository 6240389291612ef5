import { Platform } from 'react-native';

import { createAndroidWidgetPublisher } from './createAndroidWidgetPublisher';
import { createIosWidgetPublisher } from './createIosWidgetPublisher';
import type { FileStore } from '../interfaces/FileStore';
import type { SnapshotPublisher } from '../interfaces/SnapshotPublisher';

export function createWidgetPublisher(documentFiles: FileStore): SnapshotPublisher {
  return Platform.OS === 'ios'
    ? createIosWidgetPublisher(documentFiles)
    : createAndroidWidgetPublisher(documentFiles);
}

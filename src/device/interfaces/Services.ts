import type { Repository } from '@/storage/Repository';

import type { CameraService } from './CameraService';
import type { DatePickerService } from './DatePickerService';
import type { DialogService } from './DialogService';
import type { FileStore } from './FileStore';
import type { HapticService } from './HapticService';
import type { NotificationService } from './NotificationService';
import type { PhotoService } from './PhotoService';
import type { SharingService } from './SharingService';
import type { SnapshotPublisher } from './SnapshotPublisher';
import type { SystemService } from './SystemService';

/** Everything outside the JavaScript process. An entry point or a test supplies it. */
export interface Services {
  repository: Repository;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  camera: CameraService;
  datePicker: DatePickerService;
  dialogs: DialogService;
  haptics: HapticService;
  notifications: NotificationService;
  photos: PhotoService;
  sharing: SharingService;
  system: SystemService;
  widgets: SnapshotPublisher;
  /** Null on Android, which has no watch app. */
  watch: SnapshotPublisher | null;
  getNow: () => Date;
  createId: () => string;
}

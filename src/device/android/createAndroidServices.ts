import { Platform } from 'react-native';

import { type CoreServices, createCommonServices } from '../createCommonServices';
import { pickFile, shareFile } from '../fileSharing';
import { createAndroidNotificationService } from './createAndroidNotificationService';
import { pickDate } from './pickDate';
import { takeSharedText } from './takeSharedText';

export function createAndroidServices(): CoreServices {
  return {
    ...createCommonServices(),
    datePicker: { presentation: 'dialog', pickDate },
    notifications: createAndroidNotificationService(Number(Platform.Version)),
    sharing: { pickFile, shareFile, takeSharedText },
  };
}

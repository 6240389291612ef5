import { type CoreServices, createCommonServices } from '../createCommonServices';
import { pickFile, shareFile } from '../fileSharing';
import { InlineDatePicker } from './InlineDatePicker';
import { createNotificationService } from '../notifications/createNotificationService';

export function createIosServices(): CoreServices {
  return {
    ...createCommonServices(),
    datePicker: { presentation: 'inline', Picker: InlineDatePicker },
    notifications: createNotificationService(),
    // The iOS app has no share extension, and getSharedPayloads throws without one.
    sharing: { pickFile, shareFile, takeSharedText: () => null },
  };
}

import { cameraService } from '@/device/cameraService';
import type { CameraService } from '@/device/interfaces/CameraService';
import type { DialogService } from '@/device/interfaces/DialogService';
import type { Services } from '@/device/interfaces/Services';
import type { SnapshotPublisher } from '@/device/interfaces/SnapshotPublisher';
import { randomUUID } from 'expo-crypto';

import type { SimulatedDevice } from '../simulatedDevice';
import { createBrowserNotificationService } from './createBrowserNotificationService';
import { createBrowserPhotoService } from './createBrowserPhotoService';
import { createBrowserRepository } from './createBrowserRepository';
import { createBrowserSharingService } from './createBrowserSharingService';
import { createBrowserSystemService } from './createBrowserSystemService';
import { DateInput } from './DateInput';
import { openBrowserFileStore } from './openBrowserFileStore';
import { requestPermission } from './permissions';

function createBrowserCameraService(device: SimulatedDevice): CameraService {
  return {
    ...cameraService,
    requestPermission: async () =>
      (await requestPermission(device, 'camera')) === 'granted' &&
      cameraService.requestPermission(),
  };
}

function createBrowserDialogService(device: SimulatedDevice): DialogService {
  return {
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        device.transientState.setState(({ pendingConfirmations }) => ({
          pendingConfirmations: [...pendingConfirmations, { ...request, resolve }],
        }));
      }),
  };
}

export async function createBrowserServices(device: SimulatedDevice): Promise<Services> {
  const [documentFiles, cacheFiles] = await Promise.all([
    openBrowserFileStore('document'),
    openBrowserFileStore('cache'),
  ]);
  const dialogs = createBrowserDialogService(device);
  const snapshotPublisher: SnapshotPublisher = {
    publishSnapshot: async (snapshot) => device.transientState.setState({ snapshot }),
  };

  return {
    repository: createBrowserRepository(device),
    documentFiles,
    cacheFiles,
    camera: createBrowserCameraService(device),
    datePicker: { presentation: 'inline', Picker: DateInput },
    dialogs,
    // A desktop browser has no haptic engine.
    haptics: { playHaptic() {} },
    notifications: createBrowserNotificationService(device),
    photos: createBrowserPhotoService(),
    sharing: createBrowserSharingService(device, cacheFiles),
    system: createBrowserSystemService(device, dialogs),
    widgets: snapshotPublisher,
    watch: snapshotPublisher,
    getNow: () => new Date(),
    createId: randomUUID,
  };
}

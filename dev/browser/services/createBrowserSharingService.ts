import type { FileStore } from '@/device/interfaces/FileStore';
import type { SharingService } from '@/device/interfaces/SharingService';

import type { SimulatedDevice } from '../simulatedDevice';
import { chooseFiles, toReadableFile } from './browserFiles';

export function createBrowserSharingService(
  device: SimulatedDevice,
  cacheFiles: FileStore,
): SharingService {
  return {
    async pickFile() {
      const [file] = await chooseFiles({ multiple: false });
      // The browser reads the user's file in place, so there is no copy to delete.
      return file ? { ...toReadableFile(file), deleteCopy: async () => {} } : null;
    },
    async shareFile(cachePath) {
      const file = await cacheFiles.openFile(cachePath);
      if (!file) throw new Error(`cachePath "${cachePath}" does not exist`);
      const link = document.createElement('a');
      link.href = cacheFiles.resolveUri(cachePath);
      link.download = file.name;
      link.click();
    },
    takeSharedText() {
      const { sharedText } = device.transientState.getState();
      device.transientState.setState({ sharedText: null });
      return sharedText;
    },
  };
}

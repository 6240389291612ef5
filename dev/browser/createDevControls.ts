import type { AppData } from '@/domain/model';
import { updateSettings } from '@/domain/updateSettings';
import { deleteAllData } from '@/features/settings/services/deleteAllData';
import type { Runtime } from '@/features/startup/services/createRuntime';
import { router } from 'expo-router';

import { replaceCollections, replaceData } from '../replaceData';
import type { DevControls } from './DevControls';
import { loadSampleData } from '../sampleData/loadSampleData';
import { listStoredFiles } from './services/openBrowserFileStore';
import { setPermission } from './services/permissions';
import { emitForegroundEvent, type SimulatedDevice } from './simulatedDevice';
import { generateData } from '../sampleData/generateData';

export function createDevControls(runtime: Runtime, device: SimulatedDevice): DevControls {
  const { store, services } = runtime;
  const getData = (): AppData => store.state.getState().data;

  return {
    device,
    documentFiles: services.documentFiles,
    getData,
    loadSampleData: () => loadSampleData(runtime),
    loadGeneratedData: (options) =>
      replaceCollections(store, generateData({ ...options, now: services.getNow() })),
    loadData: (data) => replaceData(store, data),
    updateSettings: (patch) => replaceData(store, updateSettings(getData(), patch)),
    deleteAllData: () => deleteAllData(runtime),
    waitUntilIdle: () => store.waitUntilIdle(),
    async setPermission(name, status) {
      await setPermission(device, name, status);
      emitForegroundEvent(device);
      await store.waitUntilIdle();
    },
    async setStorageBackend(storageBackend) {
      await store.waitUntilIdle();
      await Promise.all([device.persistState({ storageBackend }), store.loadData()]);
    },
    setWriteFailure: (isFailing) => device.transientState.setState({ isWriteFailing: isFailing }),
    setSystemBars: (isVisible) => device.persistState({ hasSystemBars: isVisible }),
    shareText(text) {
      device.transientState.setState({ sharedText: text });
      router.navigate('/expo-sharing');
    },
    openAppLink: (url) => router.navigate(url.replace('app://', '/')),
    getSnapshot: () => device.transientState.getState().snapshot,
    listFiles: listStoredFiles,
    listScheduledNotifications: () => services.notifications.listScheduledNotifications(),
  };
}

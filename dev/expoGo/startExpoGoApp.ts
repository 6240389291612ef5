import { createApp } from '@/createApp';
import { createAndroidServices } from '@/device/android/createAndroidServices';
import { createIosServices } from '@/device/ios/createIosServices';
import { createRuntime, type Runtime } from '@/features/startup/services/createRuntime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { loadSampleData } from '../sampleData/loadSampleData';
import { waitUntilLoaded } from '../waitUntilLoaded';

async function offerSampleData(runtime: Runtime): Promise<void> {
  const { data, loadErrorCode } = runtime.store.state.getState();
  if (loadErrorCode || data.wishes.length > 0 || data.categories.length > 0) return;

  const isConfirmed = await runtime.services.dialogs.requestConfirmation({
    title: 'Load sample data?',
    message: 'This question appears only in development, while the app is empty.',
    confirmLabel: 'Load',
    cancelLabel: 'Start empty',
  });
  if (isConfirmed) await loadSampleData(runtime);
}

export async function startExpoGoApp(): Promise<void> {
  const runtime = createRuntime({
    ...(Platform.OS === 'ios' ? createIosServices() : createAndroidServices()),
    // Expo Go does not include the native modules of the widgets and the watch.
    widgets: { async publishSnapshot() {} },
    watch: Platform.OS === 'ios' ? { async publishSnapshot() {} } : null,
  });
  registerRootComponent(createApp(runtime));

  await waitUntilLoaded(runtime.store);
  await offerSampleData(runtime);
}

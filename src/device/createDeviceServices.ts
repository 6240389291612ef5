import { Platform } from 'react-native';

import { createAndroidServices } from './android/createAndroidServices';
import type { Services } from './interfaces/Services';
import { createIosServices } from './ios/createIosServices';
import { createWatchPublisher } from './watch/createWatchPublisher';
import { createWidgetPublisher } from './widgets/createWidgetPublisher';

export function createDeviceServices(): Services {
  const services =
    Platform.OS === 'ios'
      ? { ...createIosServices(), watch: createWatchPublisher() }
      : { ...createAndroidServices(), watch: null };
  return { ...services, widgets: createWidgetPublisher(services.documentFiles) };
}

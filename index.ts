import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/device/createDeviceServices';
import { createRuntime } from '@/features/startup/services/createRuntime';

import { createApp } from '@/createApp';
import { registerWidgetTask } from '@/device/widgets/registerWidgetTask';

const services = createDeviceServices();

registerRootComponent(createApp(createRuntime(services)));
registerWidgetTask(services.documentFiles);

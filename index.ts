import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/device/createDeviceServices';
import { registerWidgetTask } from '@/device/widgets/registerWidgetTask';
import { createRuntime } from '@/features/startup/services/createRuntime';

import { createApp } from '@/createApp';

const services = createDeviceServices();

registerRootComponent(createApp(createRuntime(services)));
registerWidgetTask(services.documentFiles);

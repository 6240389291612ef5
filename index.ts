import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/device/createDeviceServices';
import { registerWidgetTask } from '@/device/widgets/registerWidgetTask';
import { createRuntime } from '@/features/startup/services/createRuntime';

const services = createDeviceServices();

registerRootComponent(createApp(createRuntime(services)));
registerWidgetTask(services.documentFiles);

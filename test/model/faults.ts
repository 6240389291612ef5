import { APPLIED_FRACTIONS } from '@test/fakes/createFakeKeyValueStorage';

import type { Simulation } from './createSimulation';

export const FAULT_KINDS = ['storage', 'crash', 'file', 'notification', 'publisher'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const FILE_METHODS = ['openFile', 'writeFile', 'streamFile', 'listFiles', 'deletePath'] as const;
const NOTIFICATION_METHODS = [
  'getPermission',
  'registerLabels',
  'listScheduledNotifications',
  'scheduleNotification',
  'cancelNotification',
] as const;

export function injectFault({ random, storage, services }: Simulation, faultKind: FaultKind) {
  const { documentFiles, notifications, widgets, watch } = services;
  const isFailing = () => random.pickBoolean(0.6);
  const storageFault = {
    callIndex: random.pickInteger(0, 3),
    appliedFraction: random.pickItem(APPLIED_FRACTIONS),
  };
  switch (faultKind) {
    case 'storage':
      return storage.setFault({ ...storageFault, isCrash: false });
    case 'crash':
      // A process that has ended does not clean up.
      documentFiles.failures.failAlways('deletePath');
      return storage.setFault({ ...storageFault, isCrash: true });
    case 'file':
      return documentFiles.failures.failAlways(random.pickItem(FILE_METHODS), isFailing);
    case 'notification':
      return notifications.failures.failAlways(random.pickItem(NOTIFICATION_METHODS), isFailing);
    case 'publisher':
      return random.pickItem([widgets, watch]).failures.failAlways('publishSnapshot');
  }
}

export function clearFaults({ storage, services }: Simulation) {
  const { documentFiles, notifications, widgets, watch } = services;
  storage.setFault(null);
  for (const fake of [documentFiles, notifications, widgets, watch]) fake.failures.clearFailures();
}

import type { DatePickerRequest } from '@/device/interfaces/DatePickerService';
import type { ConfirmationRequest } from '@/device/interfaces/DialogService';
import type { HapticEvent } from '@/device/interfaces/HapticService';
import type { Services } from '@/device/interfaces/Services';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { createIdGenerator, NOW } from '@test/builders';

import { createFailureInjector } from './createFailureInjector';
import { createFakeCamera } from './createFakeCamera';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePhotos } from './createFakePhotos';
import { createFakeRepository } from './createFakeRepository';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSystem } from './createFakeSystem';

function createFakeDatePicker() {
  const datePicker = {
    presentation: 'dialog' as const,
    /** The date that the user picks; null cancels the dialog. */
    dateToPick: null as Date | null,
    requests: [] as DatePickerRequest[],
    async pickDate(request: DatePickerRequest): Promise<Date | null> {
      datePicker.requests.push(request);
      return datePicker.dateToPick;
    },
  };
  return datePicker;
}

function createFakeDialogs() {
  const dialogs = {
    /** What the user answers to every confirmation. */
    shouldConfirm: true,
    requests: [] as ConfirmationRequest[],
    async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
      dialogs.requests.push(request);
      return dialogs.shouldConfirm;
    },
  };
  return dialogs;
}

function createFakeHaptics() {
  const events: HapticEvent[] = [];
  return { events, playHaptic: (event: HapticEvent) => void events.push(event) };
}

function createFakePublisher() {
  const failures = createFailureInjector<'publishSnapshot'>();
  const publisher = {
    failures,
    /** The last published snapshot. */
    snapshot: null as Snapshot | null,
    async publishSnapshot(snapshot: Snapshot) {
      failures.throwIfFailing('publishSnapshot');
      publisher.snapshot = snapshot;
    },
  };
  return publisher;
}

function createDefaultFakes() {
  const cacheFiles = createFakeFileStore('file:///cache');
  /** Assign clock.now to set the time that getNow returns. */
  const clock = { now: NOW };
  const services = {
    repository: createFakeRepository(),
    documentFiles: createFakeFileStore('file:///documents'),
    cacheFiles,
    camera: createFakeCamera(),
    datePicker: createFakeDatePicker(),
    dialogs: createFakeDialogs(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    sharing: createFakeSharing(cacheFiles.files),
    system: createFakeSystem(),
    widgets: createFakePublisher(),
    watch: createFakePublisher(),
    getNow: () => clock.now,
    createId: createIdGenerator(),
  } satisfies Services;
  return { ...services, clock };
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

/**
 * Returns in-memory services. A test reads and assigns their plain fields, and makes their methods
 * reject through `failures`: `services.repository.failures.failOnce('saveData')`.
 */
export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const services: object = { ...createDefaultFakes(), ...overrides };
  return services as NoInfer<Omit<FakeServices, keyof Overrides> & Overrides>;
}

import type { ConfirmationRequest } from '@/device/interfaces/DialogService';
import type {
  NotificationPermission,
  ReminderNotification,
  ReminderResponse,
} from '@/device/interfaces/NotificationService';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { get, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const PERMISSION_NAMES = ['notifications', 'camera'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = NotificationPermission;
export type StorageBackend = 'asyncStorage' | 'indexedDb';

/** Survives a reload, as the operating system's state survives an app restart. */
interface PersistentState {
  permissions: Record<PermissionName, PermissionStatus>;
  scheduledNotifications: ReminderNotification[];
  deliveredNotifications: ReminderNotification[];
  addDepositActionLabel: string;
  hasSystemBars: boolean;
  storageBackend: StorageBackend;
}

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

interface TransientState {
  pendingConfirmations: PendingConfirmation[];
  sharedText: string | null;
  snapshot: Snapshot | null;
  isWriteFailing: boolean;
}

/** The operating system's side of the browser stand-ins. */
export interface SimulatedDevice {
  persistentState: StoreApi<PersistentState>;
  transientState: StoreApi<TransientState>;
  foregroundListeners: Set<() => void>;
  responseListeners: Set<(response: ReminderResponse) => void>;
  persistState(patch: Partial<PersistentState>): Promise<void>;
}

const STORAGE_KEY = 'simulatedDevice';

export async function openSimulatedDevice(): Promise<SimulatedDevice> {
  const storedState = await get<PersistentState>(STORAGE_KEY);
  const persistentState = createStore<PersistentState>(() => ({
    permissions: { notifications: 'undetermined', camera: 'undetermined' },
    scheduledNotifications: [],
    deliveredNotifications: [],
    addDepositActionLabel: '',
    hasSystemBars: false,
    storageBackend: 'asyncStorage',
    ...storedState,
  }));

  return {
    persistentState,
    transientState: createStore<TransientState>(() => ({
      pendingConfirmations: [],
      sharedText: null,
      snapshot: null,
      isWriteFailing: false,
    })),
    foregroundListeners: new Set(),
    responseListeners: new Set(),
    async persistState(patch) {
      persistentState.setState(patch);
      await set(STORAGE_KEY, persistentState.getState());
    },
  };
}

export function emitForegroundEvent(device: SimulatedDevice): void {
  device.foregroundListeners.forEach((listener) => listener());
}

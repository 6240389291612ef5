import type { FileStore } from '@/device/interfaces/FileStore';
import type { ReminderNotification } from '@/device/interfaces/NotificationService';
import type { AppData } from '@/domain/model';
import type { Settings } from '@/domain/settings';
import type { Snapshot } from '@/domain/snapshot/Snapshot';

import type {
  PermissionName,
  PermissionStatus,
  SimulatedDevice,
  StorageBackend,
} from './simulatedDevice';
import type { GenerationOptions } from '../sampleData/generateData';

/** Drives the browser stand-ins from the frame page, from Playwright and from the console. */
export interface DevControls {
  /** Replaces the wishes, deposits and categories, and keeps the settings. */
  loadSampleData(): Promise<void>;
  /** Replaces the wishes, deposits and categories, and keeps the settings. */
  loadGeneratedData(options: Omit<GenerationOptions, 'now'>): Promise<void>;
  /** Replaces everything, settings included. */
  loadData(data: AppData): Promise<void>;
  updateSettings(patch: Partial<Settings>): Promise<void>;
  deleteAllData(): Promise<void>;
  getData(): AppData;
  /** Resolves when every queued write and every listener of a save has finished. */
  waitUntilIdle(): Promise<void>;
  /** Survives a reload, and is followed by a foreground event. */
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void>;
  /**
   * Loads the data of storageBackend, which stays selected after a reload. The default,
   * AsyncStorage, holds 5 million characters in a browser: too few to rewrite 2,000 wishes.
   */
  setStorageBackend(storageBackend: StorageBackend): Promise<void>;
  /** Makes every save of the repository reject, until the next reload. */
  setWriteFailure(isFailing: boolean): void;
  /** Draws the status bar and the home bar, with their safe-area insets. Survives a reload. */
  setSystemBars(isVisible: boolean): Promise<void>;
  /** Shares text to the app, as another Android app would. */
  shareText(text: string): void;
  /** Opens an `app://` URL while the app is running. */
  openAppLink(url: string): void;
  /** Returns the snapshot that the widgets last received. */
  getSnapshot(): Snapshot | null;
  /** Returns every stored path, sorted: `cache/drafts/1.jpg`, `document/images/2.jpg`. */
  listFiles(): Promise<string[]>;
  listScheduledNotifications(): Promise<ReminderNotification[]>;
  device: SimulatedDevice;
  documentFiles: FileStore;
}

/** Dispatched on the top window each time that brimfulDev is assigned. */
export const DEV_CONTROLS_EVENT = 'brimfuldevchange';

declare global {
  interface Window {
    /** Assigned when the app has loaded its data. */
    brimfulDev: DevControls;
  }
}

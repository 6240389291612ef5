import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import { createRepository } from '@/storage/createRepository';

import { cameraService } from './cameraService';
import { createSystemService } from './createSystemService';
import { dialogService } from './dialogService';
import { createFileStore } from './files/createFileStore';
import { hapticService } from './hapticService';
import type { Services } from './interfaces/Services';
import { photoService } from './photoService';

/** The services whose native modules Expo Go includes. */
export type CoreServices = Omit<Services, 'widgets' | 'watch'>;

/** The services that have one implementation for both platforms. */
export function createCommonServices(): Omit<
  CoreServices,
  'datePicker' | 'notifications' | 'sharing'
> {
  return {
    repository: createRepository(AsyncStorage),
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    camera: cameraService,
    dialogs: dialogService,
    haptics: hapticService,
    photos: photoService,
    system: createSystemService(),
    getNow: () => new Date(),
    createId: randomUUID,
  };
}

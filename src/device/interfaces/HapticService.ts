export type HapticEvent = 'lift' | 'drop' | 'selection' | 'save' | 'targetReached';

export interface HapticService {
  /** Never throws: a device may have no haptic engine. */
  playHaptic(event: HapticEvent): void;
}

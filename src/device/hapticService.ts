import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticEvent, HapticService } from './interfaces/HapticService';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  save: () => impactAsync(ImpactFeedbackStyle.Soft),
  targetReached: () => notificationAsync(NotificationFeedbackType.Success),
};

export const hapticService: HapticService = {
  playHaptic(event) {
    FEEDBACK_BY_EVENT[event]().catch(noop);
  },
};

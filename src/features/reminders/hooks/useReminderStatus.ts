import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Wish } from '@/domain/model';
import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { useRuntime, useServices } from '@/features/startup/hooks/useRuntime';

export type ReminderStatus = 'upcoming' | 'past' | 'paused' | 'blocked';

export const REMINDER_ICONS: Record<ReminderStatus, LucideIcon> = {
  upcoming: Bell,
  past: BellOff,
  paused: BellOff,
  blocked: TriangleAlert,
};

/** Returns null for a wish without a reminder. */
export function useReminderStatus(wish: Wish): ReminderStatus | null {
  const { system, getNow } = useServices();
  const isGranted = useStore(
    useRuntime().reminders.state,
    (state) => state.permission === 'granted',
  );
  // A reminder usually passes while the app is in the background.
  const isPast = useSyncExternalStore(
    system.addForegroundListener,
    () => getNextOccurrence(wish, getNow()) === null,
  );
  if (wish.reminderAt === null) return null;
  if (isPast) return 'past';
  if (wish.state !== 'want') return 'paused';
  return isGranted ? 'upcoming' : 'blocked';
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import type { Wish } from '@/domain/model';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { REMINDER_ICONS, useReminderStatus } from '../hooks/useReminderStatus';

/** Shown while wish has a reminder ahead that the system would not deliver. */
export function BlockedReminderBanner({ wish }: { wish: Wish }): ReactElement | null {
  const { t } = useLocalizer();
  const { services, reminders } = useRuntime();
  // iOS lists no notification setting for an app that has never asked.
  const canPrompt = useStore(reminders.state, (state) => state.permission === 'undetermined');
  if (useReminderStatus(wish) !== 'blocked') return null;
  return (
    <Banner
      tone="warning"
      icon={REMINDER_ICONS.blocked}
      message={t('reminder.denied')}
      action={
        canPrompt
          ? { label: t('reminder.allow'), onPress: reminders.requestPermission }
          : { label: t('common.openSettings'), onPress: services.system.openAppSettings }
      }
    />
  );
}

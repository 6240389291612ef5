import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Wish } from '@/domain/model';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { REMINDER_ICONS, useReminderStatus } from '../hooks/useReminderStatus';

/** Shown while wish has a reminder ahead that the system would not deliver. */
export function BlockedReminderBanner({ wish }: { wish: Wish }): ReactElement | null {
  const { t } = useLocalizer();
  const { system } = useServices();
  if (useReminderStatus(wish) !== 'blocked') return null;
  return (
    <Banner
      tone="warning"
      icon={REMINDER_ICONS.blocked}
      message={t('reminder.denied')}
      action={{ label: t('common.openSettings'), onPress: system.openAppSettings }}
    />
  );
}

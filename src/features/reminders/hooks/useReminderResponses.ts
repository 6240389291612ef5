import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/features/startup/hooks/useRuntime';

/** Opens the wish, or its deposit sheet, when the user responds to a notification. */
export function useReminderResponses(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.addResponseListener(({ wishId, action }) => {
        const pathname = action === 'addDeposit' ? '/wish/[id]/deposit' : '/wish/[id]';
        router.navigate({ pathname, params: { id: wishId } });
      }),
    [notifications],
  );
}

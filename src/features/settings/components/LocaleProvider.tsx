import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';

import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';
import { getLocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/LocalizerContext';
import { resolveLocale } from '@/i18n/resolveLocale';

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const language = useAppData((data) => data.settings.language);
  // Android keeps the app running while the user changes the device's language.
  const localizer = useSyncExternalStore(system.addForegroundListener, () =>
    getLocalizer(resolveLocale(language, system.getLocales())),
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}

import { useState } from 'react';

import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getDecimalSeparator } from '@/i18n/resolveLocale';

import type { SchemaContext } from '../schemas/fieldSchemas';

export function useSchemaContext(): SchemaContext {
  const { system } = useServices();
  const [decimalSeparator] = useState(() => getDecimalSeparator(system.getLocales()));
  return { localizer: useLocalizer(), decimalSeparator };
}

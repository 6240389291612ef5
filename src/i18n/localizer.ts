// Hermes has no Intl.PluralRules, and without it i18next silently uses English plurals.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { CATALOGS } from './catalogs';
import { createFormatter, type Formatter } from './createFormatter';
import type { AppLocale } from './resolveLocale';

/** Text and formats of one locale, for screens, notifications, widgets and the watch. */
export interface Localizer extends AppLocale, Formatter {
  t: TFunction;
}

function createLocalizer({ language, formatLocale }: AppLocale): Localizer {
  const i18n = createInstance();
  // The catalog is registered under formatLocale so that counts use the same region as amounts.
  void i18n.init({
    lng: formatLocale,
    resources: { [formatLocale]: { translation: CATALOGS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return { language, formatLocale, t: i18n.t, ...createFormatter(formatLocale) };
}

export const getLocalizer: (locale: AppLocale) => Localizer = memoize(
  createLocalizer,
  ({ language, formatLocale }) => `${language} ${formatLocale}`,
);

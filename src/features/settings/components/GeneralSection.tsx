import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { LANGUAGES, type Settings } from '@/domain/settings';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useUpdateSettings } from '../hooks/useUpdateSettings';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function GeneralSection(): ReactElement {
  const { t } = useLocalizer();
  const settings = useAppData((data) => data.settings);
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | null>(null);

  function getLanguageLabel(language: Settings['language']): string {
    return language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={getLanguageLabel(settings.language)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Coins}
          title={t('settings.defaultCurrency')}
          value={settings.defaultCurrency}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          icon={LayoutGrid}
          title={t('settings.widgets')}
          onPress={() => router.navigate('/widgets')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          values={LANGUAGE_OPTIONS}
          selectedValue={settings.language}
          describeOption={(language) => ({ title: getLanguageLabel(language) })}
          onSelect={(language) => updateSettings({ language })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          title={t('settings.defaultCurrency')}
          subtitle={t('settings.defaultCurrencyHint')}
          selectedValue={settings.defaultCurrency}
          onSelect={(defaultCurrency) => updateSettings({ defaultCurrency })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollingTab } from '@/components/ui/ScrollingTab';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { APPEARANCES } from '@/domain/settings';
import { BackupSection } from '@/features/backup/components/BackupSection';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { DEFAULT_ACCENTS } from '@/theme/palettes';

import { AccentPicker } from './AccentPicker';
import { DeleteAllRow } from './DeleteAllRow';
import { GeneralSection } from './GeneralSection';
import { ThemePicker } from './ThemePicker';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const settings = useAppData((data) => data.settings);
  const updateSettings = useUpdateSettings();
  return (
    <ScrollingTab
      header={
        <Text
          role="heading"
          variant="screenTitle"
          style={[styles.title, { marginTop: insets.top }]}
        >
          {t('tabs.settings')}
        </Text>
      }
    >
      <Card>
        <ThemePicker
          selectedTheme={settings.theme}
          onSelect={(theme) => updateSettings({ theme, accent: DEFAULT_ACCENTS[theme] })}
        />
        <AccentPicker
          selectedAccent={settings.accent}
          onSelect={(accent) => updateSettings({ accent })}
        />
        <SegmentedControl
          label={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={settings.appearance}
          getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
          onSelect={(appearance) => updateSettings({ appearance })}
        />
      </Card>
      <GeneralSection />
      <BackupSection />
      <ListGroup>
        <ListRow icon={Info} title={t('about.title')} onPress={() => router.navigate('/about')} />
        <DeleteAllRow />
      </ListGroup>
    </ScrollingTab>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});

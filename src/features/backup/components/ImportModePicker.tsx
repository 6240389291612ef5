import compact from 'lodash/compact';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ParsedImport } from '@/domain/backup/importResult';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import type { ImportMode } from '../services/applyImport';

const IMPORT_MODES: readonly ImportMode[] = ['merge', 'replace'];

interface ImportModePickerProps {
  parsed: ParsedImport;
  /** The number of wishes in parsed that a merge adds. */
  newWishCount: number;
  mode: ImportMode;
  onChange: (mode: ImportMode) => void;
}

export function ImportModePicker({
  parsed,
  newWishCount,
  mode: selectedMode,
  onChange,
}: ImportModePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const currentWishCount = useAppData((data) => data.wishes.length);
  const skippedWishCount = parsed.wishes.length - newWishCount;

  function listEffects(mode: ImportMode): string[] {
    if (mode === 'replace') {
      return compact([
        currentWishCount > 0
          ? t('backup.import.removes', { count: currentWishCount })
          : t('backup.import.removesNothing'),
        parsed.settings && t('backup.import.restoresSettings'),
      ]);
    }
    if (newWishCount === 0) return [t('backup.import.nothingNew')];
    return compact([
      t('backup.import.adds', { count: newWishCount }),
      skippedWishCount > 0 && t('backup.import.skips', { count: skippedWishCount }),
    ]);
  }

  return (
    <>
      <SectionHeading title={t('backup.import.mode')} />
      <View role="radiogroup" aria-label={t('backup.import.mode')} style={styles.group}>
        {IMPORT_MODES.map((mode) => {
          const isSelected = mode === selectedMode;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
            >
              <Card style={[styles.option, isSelected && styles.selectedOption]}>
                <View style={styles.texts}>
                  <Text variant="headline">{t(`backup.import.modes.${mode}`)}</Text>
                  <Text variant="caption" color="textSecondary">
                    {listEffects(mode).join(' ')}
                  </Text>
                </View>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={24}
                  color={isSelected ? 'accent' : 'textSecondary'}
                />
              </Card>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: SPACING.md },
  option: { flexDirection: 'row', alignItems: 'center' },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
